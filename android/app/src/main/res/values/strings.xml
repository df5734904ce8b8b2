<resources>
    <string name="app_name" translatable="false">Boxline</string>
    <string name="widget_device_label">Smart home device</string>
    <string name="widget_device_description">Switch a socket or light, set a thermostat, move a blind</string>
    <string name="widget_device_list_label">Device list</string>
    <string name="widget_device_list_description">Control several smart home devices</string>
    <string name="widget_calls_label">Calls</string>
    <string name="widget_calls_description">The number of missed calls and new voicemails</string>
    <string name="widget_switch_label">Router switch</string>
    <string name="widget_switch_description">Switch guest WiFi, a diversion or an answering machine</string>
</resources>
