<resources>
    <string name="app_name">Patiowright</string>
</resources>
