<resources>
    <!-- Equal to the primary and page colors in src/constants/theme.js. -->
    <color name="primary">#047857</color>
    <color name="page">#F3F4F6</color>
</resources>
