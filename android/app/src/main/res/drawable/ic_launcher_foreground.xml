<!-- The glyph of assets/logo.svg. A launcher shows the inner two thirds of the viewport. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="114"
    android:viewportHeight="114">
    <group android:translateX="19" android:translateY="19">
        <path android:fillColor="#FFFFFF" android:pathData="M21,24a5,5 0 0 1 10,0v28a5,5 0 0 1 -10,0z" />
        <path android:fillColor="#E0A23E" android:pathData="M35,36a19,17 0 0 1 21,-17a19,17 0 0 1 -21,17z" />
        <path android:fillColor="#8FD9B6" android:pathData="M35,40a19,17 0 0 0 21,17a19,17 0 0 0 -21,-17z" />
    </group>
</vector>
