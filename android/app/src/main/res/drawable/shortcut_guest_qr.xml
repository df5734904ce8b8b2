<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#EFF6FF" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#1E40AF" android:pathData="M3,11h8V3H3zM5,5h4v4H5zM3,21h8v-8H3zM5,15h4v4H5zM13,3v8h8V3zM19,9h-4V5h4zM13,13h2v2h-2zM17,13h2v2h-2zM15,15h2v2h-2zM19,15h2v2h-2zM13,17h2v2h-2zM17,17h2v2h-2zM15,19h2v2h-2zM19,19h2v2h-2z" />
    </group>
</vector>
