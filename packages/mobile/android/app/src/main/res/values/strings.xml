<resources>
    <string name="app_name">Wayover</string>
</resources>
