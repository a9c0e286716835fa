<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
