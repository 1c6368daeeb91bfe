<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/CountdownWidget.Root"
    android:backgroundTint="@color/widget_navy"
    android:padding="14dp">

    <TextView
        android:id="@+id/eyebrow"
        style="@style/CountdownWidget.Text"
        android:drawableEnd="@drawable/ic_ship"
        android:gravity="center_vertical"
        android:letterSpacing="0.08"
        android:textAllCaps="true"
        android:textColor="@color/widget_accent"
        android:textSize="11sp" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <TextView
            android:id="@+id/figure"
            style="@style/CountdownWidget.Figure"
            android:layout_height="match_parent"
            android:gravity="center_vertical" />

        <TextView
            android:id="@+id/message"
            style="@style/CountdownWidget.Message"
            android:layout_height="match_parent"
            android:gravity="center_vertical" />
    </FrameLayout>

    <TextView
        android:id="@+id/title"
        style="@style/CountdownWidget.Text" />

    <TextView
        android:id="@+id/detail"
        style="@style/CountdownWidget.Text"
        android:fontFamily="sans-serif"
        android:textColor="@color/widget_muted" />
</LinearLayout>
