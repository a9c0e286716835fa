<resources>
    <string name="app_name">Pelmet</string>
</resources>
