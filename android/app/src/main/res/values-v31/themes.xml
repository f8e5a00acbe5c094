<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Theme.Glidecue.Launch" parent="Base.Theme.Glidecue.Launch">
        <item name="android:windowSplashScreenBackground">@color/splash_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_splash</item>
    </style>
</resources>
