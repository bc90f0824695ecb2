<resources>
    <string name="app_name">Kontor</string>
</resources>
