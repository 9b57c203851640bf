<?xml version="1.0" encoding="utf-8"?>
<!-- The mark as a silhouette. src/services/notification.js asks for it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M24,45 L12,54 L31,88 L79,79 L86,44 L78,42.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M51,70 C42,57 30,44 30,29 A21,21 0 0 1 72,29 C72,44 60,57 51,70 Z M43,29 A8,8 0 0 1 59,29 A8,8 0 0 1 43,29 Z" />
</vector>
