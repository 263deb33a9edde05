<resources>
    <string name="app_name">Tilewright</string>
</resources>
