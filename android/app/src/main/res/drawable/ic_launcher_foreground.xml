<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M54,26 C46,37 35,48 35,61 a19,19 0 0 0 38,0 C73,48 62,37 54,26 Z" />
    <path android:fillColor="#3D9BE9" android:pathData="M39,62 c5,-4 10,-3 15,0 s10,4 15,0 a15,15 0 0 1 -30,0 Z" />
</vector>
