<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- The window background is the splash, so the helm stays until the React root has drawn. -->
    <style name="Theme.BlockerQuests" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@color/dark_background</item>
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/helm</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/dark_background</item>
    </style>

    <style name="Theme.BlockerQuests.Overlay" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/reward</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/dark_background</item>
    </style>

    <style name="CoverButton" parent="android:Widget.Material.Button.Borderless">
        <item name="android:background">@drawable/cover_button</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:minHeight">56dp</item>
        <item name="android:paddingHorizontal">24dp</item>
        <item name="android:paddingVertical">8dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">16sp</item>
    </style>
</resources>
