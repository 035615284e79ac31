<resources>
    <!-- From Android 12, the system draws the launcher icon on this color. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
