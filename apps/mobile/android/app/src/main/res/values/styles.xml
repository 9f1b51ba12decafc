<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@color/background</item>
    <item name="android:windowLightStatusBar">@bool/is_light</item>
    <item name="colorAccent">@color/accent</item>
    <!-- The default drawable can crash React Native's text field as it is laid out:
         https://github.com/facebook/react-native/pull/29452 -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="Key">
    <item name="android:layout_width">0dp</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_weight">1</item>
    <item name="android:minHeight">56dp</item>
    <item name="android:backgroundTint">@color/fill</item>
    <item name="android:textColor">@color/text</item>
    <item name="android:textAllCaps">false</item>
  </style>
</resources>
