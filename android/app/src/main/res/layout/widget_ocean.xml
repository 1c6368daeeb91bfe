<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/CountdownWidget.Root"
    android:clipToOutline="true">

    <ImageView
        android:id="@+id/scene"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="centerCrop"
        android:src="@drawable/widget_scene_small" />

    <TextView
        android:id="@+id/figure"
        style="@style/CountdownWidget.Figure"
        android:layout_margin="14dp"
        android:visibility="gone" />

    <TextView
        android:id="@+id/message"
        style="@style/CountdownWidget.Message"
        android:layout_margin="14dp"
        android:text="@string/widget_empty" />

    <TextView
        android:id="@+id/title"
        style="@style/CountdownWidget.Text"
        android:layout_gravity="bottom"
        android:paddingStart="14dp"
        android:paddingEnd="14dp"
        android:paddingBottom="6dp" />
</FrameLayout>
