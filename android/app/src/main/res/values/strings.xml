<resources>
    <string name="app_name">Water Tanker</string>
    <string name="updates_channel">Requests and complaints</string>
</resources>
