<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- Nothing in the app can open a connection. Tips go through the Play Store's own app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
