<resources>
    <string name="app_name">Wakeline</string>
</resources>
