<resources>
    <string name="app_name" translatable="false">Doorstep</string>
    <!-- The pin of assets/logo.svg, with the house cut out. -->
    <string name="logo_path" translatable="false">M32,10 a17,17 0 0 0 -17,17 c0,11.5 13,23.5 15.7,25.9 a2,2 0 0 0 2.6,0 C36,50.5 49,38.5 49,27 a17,17 0 0 0 -17,-17 z M32,16.5 L22.25,24.65 V35.75 H29.75 V28.75 H34.25 V35.75 H41.75 V24.65 z</string>
</resources>
