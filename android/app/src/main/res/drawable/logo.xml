<!-- The 48-unit logo, centred in the 108-unit canvas of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="30" android:translateY="32">
    <path android:fillColor="@color/ink" android:pathData="M1.5,6h11l15,36h-11z" />
    <path android:fillColor="@color/accent" android:pathData="M27,34.2a2.8,2.8 0,1 0,5.6 0a2.8,2.8 0,1 0,-5.6 0z" />
    <path android:fillColor="@color/accent" android:pathData="M29.4,25.4a4.2,4.2 0,1 0,8.4 0a4.2,4.2 0,1 0,-8.4 0z" />
    <path android:fillColor="@color/accent" android:pathData="M32.1,12.7a7.2,7.2 0,1 0,14.4 0a7.2,7.2 0,1 0,-14.4 0z" />
  </group>
</vector>
