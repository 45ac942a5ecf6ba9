<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/launcher_background" />
    <foreground android:drawable="@drawable/helm" />
    <monochrome android:drawable="@drawable/helm_monochrome" />
</adaptive-icon>
