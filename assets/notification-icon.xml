<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <group android:translateX="-18" android:translateY="-18">
    <path
      android:pathData="M27,38V36A9,9 0 0 1 36,27H49 M62,27H64A9,9 0 0 1 73,36V49 M73,62V64A9,9 0 0 1 64,73H51 M38,73H27V51"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="9"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <path android:pathData="M41,50A9,9 0 1 0 59,50A9,9 0 1 0 41,50Z" android:fillColor="#FFFFFF" />
  </group>
</vector>
