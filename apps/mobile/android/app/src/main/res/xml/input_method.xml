<input-method xmlns:android="http://schemas.android.com/apk/res/android"
  android:settingsActivity="app.aside.MainActivity">
  <subtype android:imeSubtypeMode="keyboard" android:label="@string/ask" />
</input-method>
