<?xml version="1.0" encoding="utf-8"?>
<!-- Three bases and home plate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:fillColor="@android:color/white"
      android:pathData="M12,1 l4.5,4.5 l-4.5,4.5 l-4.5,-4.5 z M5.5,7.5 l4.5,4.5 l-4.5,4.5 l-4.5,-4.5 z M18.5,7.5 l4.5,4.5 l-4.5,4.5 l-4.5,-4.5 z M8.5,16 h7 v3.5 l-3.5,3.5 l-3.5,-3.5 z" />
</vector>
