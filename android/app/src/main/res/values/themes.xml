<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Glidecue" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor and the selection handles. -->
        <item name="colorAccent">@color/coral</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- AppCompat's default drawable adds padding, and can throw NullPointerException in a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Base.Theme.Glidecue.Launch" parent="Theme.Glidecue">
        <item name="android:windowBackground">@drawable/splash_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
    </style>

    <style name="Theme.Glidecue.Launch" parent="Base.Theme.Glidecue.Launch" />
</resources>
