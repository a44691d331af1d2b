<resources>
    <string name="app_name">Yardmark</string>
</resources>
