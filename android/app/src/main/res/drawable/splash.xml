<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/dark_background" />
    <!-- 288 dp is the size of the icon on the system splash screen of Android 12 and later. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/helm"
        android:gravity="center" />
</layer-list>
