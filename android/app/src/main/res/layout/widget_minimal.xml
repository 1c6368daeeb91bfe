<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/CountdownWidget.Root"
    android:backgroundTint="@color/surface"
    android:gravity="center"
    android:padding="14dp">

    <TextView
        android:id="@+id/figure"
        style="@style/CountdownWidget.Figure"
        android:fontFamily="sans-serif"
        android:gravity="center"
        android:textColor="@color/text"
        android:textStyle="normal" />

    <TextView
        android:id="@+id/message"
        style="@style/CountdownWidget.Message"
        android:fontFamily="sans-serif"
        android:gravity="center"
        android:textColor="@color/text"
        android:textStyle="normal" />

    <TextView
        android:id="@+id/caption"
        style="@style/CountdownWidget.Text"
        android:fontFamily="sans-serif"
        android:gravity="center"
        android:textColor="@color/text_muted" />
</LinearLayout>
