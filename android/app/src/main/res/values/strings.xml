<resources>
    <string name="app_name">Wakeline</string>
    <string name="widget_name">Cruise countdown</string>
    <string name="widget_description">See the days left until your next cruise.</string>
    <string name="widget_empty">Plan your next cruise</string>
</resources>
