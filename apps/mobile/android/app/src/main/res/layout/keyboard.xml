<!-- The frame takes the navigation bar's inset, which would replace the padding within. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:background="@color/background"
  android:fitsSystemWindows="true">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:padding="12dp">

    <TextView
      android:id="@+id/note"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="3"
      android:padding="4dp"
      android:textColor="@color/muted"
      android:textSize="14sp" />

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:orientation="horizontal">

      <Button android:id="@+id/back" style="@style/Key" android:text="@string/back_to_keyboard" />

      <Button android:id="@+id/ask" style="@style/Key" android:text="@string/ask" />

      <Button
        android:id="@+id/insert"
        style="@style/Key"
        android:backgroundTint="@color/accent"
        android:text="@string/insert"
        android:textColor="@color/on_accent" />
    </LinearLayout>
  </LinearLayout>
</FrameLayout>
