<resources>
    <string name="app_name">FarmTrace</string>
</resources>
