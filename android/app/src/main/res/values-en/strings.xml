<resources>
    <string name="app_name">Ezwa</string>
</resources>
