<resources>
    <!-- As in src/themes/theme.js. -->
    <color name="header">#92DDF6</color>
    <color name="surface">#FFFFFF</color>
    <color name="action">#D81B4A</color>
</resources>
