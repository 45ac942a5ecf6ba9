<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Blocker Quests</string>

    <!-- The service posts its notification before JavaScript has loaded the locale files. -->
    <string name="monitor_channel_name">Keeping watch</string>
    <string name="monitor_channel_description">Android shows this while blocking is running. Hiding it does not stop blocking.</string>
    <string name="monitor_notification_title">The knight is keeping watch</string>
</resources>
