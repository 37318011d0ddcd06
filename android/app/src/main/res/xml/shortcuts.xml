<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/shortcut_water"
        android:shortcutId="water"
        android:shortcutShortLabel="@string/shortcut_water">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="homeguide://find/water"
            android:targetClass="app.homeguide.ShortcutActivity"
            android:targetPackage="app.homeguide" />
    </shortcut>
    <shortcut
        android:icon="@mipmap/shortcut_gas"
        android:shortcutId="gas"
        android:shortcutShortLabel="@string/shortcut_gas">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="homeguide://find/gas"
            android:targetClass="app.homeguide.ShortcutActivity"
            android:targetPackage="app.homeguide" />
    </shortcut>
    <shortcut
        android:icon="@mipmap/shortcut_electric"
        android:shortcutId="electric"
        android:shortcutShortLabel="@string/shortcut_electric">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="homeguide://find/electric"
            android:targetClass="app.homeguide.ShortcutActivity"
            android:targetPackage="app.homeguide" />
    </shortcut>
    <shortcut
        android:icon="@mipmap/shortcut_add"
        android:shortcutId="add"
        android:shortcutShortLabel="@string/shortcut_add">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="homeguide://add"
            android:targetClass="app.homeguide.ShortcutActivity"
            android:targetPackage="app.homeguide" />
    </shortcut>
</shortcuts>
