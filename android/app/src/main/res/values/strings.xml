<resources>
    <string name="app_name">عِزوة</string>
</resources>
