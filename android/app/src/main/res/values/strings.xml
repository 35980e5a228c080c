<resources>
    <string name="app_name">Jiazi</string>
</resources>
