<?xml version="1.0" encoding="utf-8"?>
<!-- Each button sets its colour with backgroundTint. -->
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="?android:attr/colorControlHighlight">
    <item>
        <shape android:shape="rectangle">
            <corners android:radius="28dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
</ripple>
