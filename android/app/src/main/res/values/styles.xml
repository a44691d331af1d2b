<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/primary</item>
        <item name="android:statusBarColor">@color/primary</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/primary</item>
    </style>

</resources>
