<resources>
    <string name="app_name" translatable="false">Agaseke</string>
    <!-- The basket of assets/logo.svg, with its zigzag cut out so that it works in one color. -->
    <string name="logo_mark_path" translatable="false">M50,11L72,49H28Z M28,53H72L70.42,69.31L61.5,59.23L50,72.23L38.5,59.23L29.58,69.31Z M30.24,76.11L38.5,66.77L50,79.77L61.5,66.77L69.76,76.11L69,84A5,5 0 0 1 64,88H36A5,5 0 0 1 31,84Z</string>
</resources>
