<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only to load the code from Metro while developing. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
