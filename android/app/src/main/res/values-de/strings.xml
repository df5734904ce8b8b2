<resources>
    <string name="widget_device_label">Smart-Home-Gerät</string>
    <string name="widget_device_description">Steckdose oder Licht schalten, Thermostat oder Rollladen steuern</string>
    <string name="widget_device_list_label">Geräteliste</string>
    <string name="widget_device_list_description">Mehrere Smart-Home-Geräte steuern</string>
    <string name="widget_calls_label">Anrufe</string>
    <string name="widget_calls_description">Die Anzahl verpasster Anrufe und neuer Nachrichten</string>
    <string name="widget_switch_label">Router-Schalter</string>
    <string name="widget_switch_description">Gast-WLAN, eine Umleitung oder einen Anrufbeantworter schalten</string>
</resources>
