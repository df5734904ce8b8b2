<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#EFF6FF" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#1E40AF" android:pathData="M19.59,7L12,14.59 6.41,9H11V7H3v8h2v-4.59l7,7 9,-9z" />
    </group>
</vector>
