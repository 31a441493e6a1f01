<resources>
    <string name="app_name">Water Tanker</string>
</resources>
