<?xml version="1.0" encoding="utf-8"?>
<!-- The window extends under the system bars. The padding clears them in either orientation. -->
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/dark_background"
    android:fillViewport="true"
    android:paddingVertical="48dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:animateLayoutChanges="true"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingHorizontal="16dp">

        <ImageView
            android:layout_width="@dimen/cover_helm_size"
            android:layout_height="@dimen/cover_helm_size"
            android:importantForAccessibility="no"
            android:src="@drawable/helm" />

        <TextView
            android:id="@+id/cover_title"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:ellipsize="end"
            android:gravity="center"
            android:maxWidth="480dp"
            android:maxLines="3"
            android:textColor="@color/dark_on_surface"
            android:textSize="30sp" />

        <LinearLayout
            android:id="@+id/cover_buttons"
            android:layout_width="288dp"
            android:layout_height="wrap_content"
            android:layout_marginTop="24dp"
            android:orientation="vertical"
            android:visibility="invisible">

            <Button
                android:id="@+id/cover_open_button"
                style="@style/CoverButton"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:backgroundTint="@color/reward"
                android:textColor="@color/on_reward" />

            <Button
                android:id="@+id/cover_home_button"
                style="@style/CoverButton"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="8dp"
                android:backgroundTint="@color/dark_surface_variant"
                android:textColor="@color/dark_on_surface" />

            <TextView
                android:id="@+id/cover_hint"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="16dp"
                android:gravity="center"
                android:textColor="@color/dark_on_surface"
                android:textSize="14sp" />
        </LinearLayout>
    </LinearLayout>
</ScrollView>
