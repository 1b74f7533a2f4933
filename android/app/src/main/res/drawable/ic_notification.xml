<!-- The status bar uses only the alpha channel of this icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#FFFFFF" android:pathData="M1.5,6h11l15,36h-11z" />
  <path android:fillColor="#FFFFFF" android:pathData="M27,34.2a2.8,2.8 0,1 0,5.6 0a2.8,2.8 0,1 0,-5.6 0z" />
  <path android:fillColor="#FFFFFF" android:pathData="M29.4,25.4a4.2,4.2 0,1 0,8.4 0a4.2,4.2 0,1 0,-8.4 0z" />
  <path android:fillColor="#FFFFFF" android:pathData="M32.1,12.7a7.2,7.2 0,1 0,14.4 0a7.2,7.2 0,1 0,-14.4 0z" />
</vector>
