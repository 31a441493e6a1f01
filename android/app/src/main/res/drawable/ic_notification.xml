<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path android:fillColor="#FFFFFF" android:pathData="M30,3 C22,14 11,25 11,38 a19,19 0 0 0 38,0 C49,25 38,14 30,3 Z" />
</vector>
