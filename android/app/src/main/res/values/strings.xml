<resources>
    <string name="app_name">Chowk</string>
</resources>
