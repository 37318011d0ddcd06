<resources>
    <string name="app_name">Home Guide</string>
    <string name="shortcut_water">Water</string>
    <string name="shortcut_gas">Gas</string>
    <string name="shortcut_electric">Electric</string>
    <string name="shortcut_add">Add item</string>
</resources>
