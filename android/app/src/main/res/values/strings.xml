<resources>
    <string name="app_name">Boxline</string>
</resources>
