<resources>
    <string name="app_name">HomeGuide</string>
</resources>
