<!-- Scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.68" android:scaleY="0.68" android:translateX="20" android:translateY="20">
        <path android:fillColor="@color/brand_gold" android:pathData="@string/logo_mark_path" />
    </group>
</vector>
