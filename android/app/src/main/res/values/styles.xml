<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>

        <!-- From Android 12, the launch screen is the launcher icon on windowBackground. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowSplashscreenContent" tools:targetApi="26">@drawable/launch_screen</item>
    </style>
</resources>
