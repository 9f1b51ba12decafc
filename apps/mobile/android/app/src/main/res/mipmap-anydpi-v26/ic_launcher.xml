<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/launcher" />
  <foreground android:drawable="@mipmap/ic_mark" />
  <monochrome android:drawable="@mipmap/ic_mark" />
</adaptive-icon>
