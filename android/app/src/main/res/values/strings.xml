<resources>
    <string name="app_name">Naklen</string>
</resources>
