<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/sky</item>
    </style>

    <style name="CountdownWidget" />

    <style name="CountdownWidget.Root">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
    </style>

    <!-- Launchers do not load an app's fonts, so widgets use the system families. -->
    <style name="CountdownWidget.Text">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@android:color/white</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="CountdownWidget.Figure">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">56dp</item>
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">52dp</item>
        <item name="android:autoSizeTextType" tools:targetApi="26">uniform</item>
        <item name="android:fontFamily">serif</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@android:color/white</item>
        <item name="android:textSize">40dp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="CountdownWidget.Message" parent="CountdownWidget.Figure">
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">22dp</item>
        <item name="android:maxLines">2</item>
        <item name="android:textSize">18dp</item>
    </style>

</resources>
