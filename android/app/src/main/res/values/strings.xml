<resources>
    <string name="app_name">Dialtide</string>
</resources>
