<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#EFF6FF" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#1E40AF" android:pathData="M12,17.27L18.18,21l-1.64,-7.03L22,9.24l-7.19,-0.61L12,2 9.19,8.63 2,9.24l5.46,4.73L5.82,21z" />
    </group>
</vector>
