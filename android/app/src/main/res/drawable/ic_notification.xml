<!-- Android draws only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="1.15" android:scaleY="1.15">
        <path android:fillColor="#ffffff" android:pathData="@string/logo_mark_path" />
    </group>
</vector>
