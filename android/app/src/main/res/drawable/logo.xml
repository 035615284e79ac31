<!-- assets/logo.svg, at the size of src/navigation/LaunchScreen.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="104dp"
    android:height="104dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:fillColor="@color/brand_navy" android:pathData="M24,0H76A24,24 0 0 1 100,24V76A24,24 0 0 1 76,100H24A24,24 0 0 1 0,76V24A24,24 0 0 1 24,0Z" />
    <path android:fillColor="@color/brand_gold" android:pathData="@string/logo_mark_path" />
</vector>
