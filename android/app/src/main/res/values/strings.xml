<resources>
    <string name="app_name">Agaseke</string>
</resources>
