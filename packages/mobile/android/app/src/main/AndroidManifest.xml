<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_DATA_SYNC" />

    <!-- Libraries declare these for features that the app does not use. -->
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

    <uses-feature android:name="android.hardware.location" android:required="false" />

    <!-- WidgetImageProvider looks up the default launcher. -->
    <queries>
        <intent>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.HOME" />
        </intent>
    </queries>

    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:roundIcon="@mipmap/ic_launcher_round"
        android:supportsRtl="false"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}"
        tools:replace="android:supportsRtl">

        <meta-data android:name="com.google.android.geo.API_KEY" android:value="${googleMapsKey}" />

        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:screenOrientation="portrait"
            android:theme="@style/LaunchTheme"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="wayover" />
            </intent-filter>
        </activity>

        <!-- Runs the follow. notifee declares it a shortService, which may last only 3 minutes. -->
        <service
            android:name="app.notifee.core.ForegroundService"
            android:exported="false"
            android:foregroundServiceType="dataSync"
            tools:replace="android:foregroundServiceType" />

        <receiver
            android:name=".widgets.FavouritesWidget"
            android:exported="false"
            android:label="@string/favourites_widget_label">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
                <action android:name="${applicationId}.WIDGET_CLICK" />
            </intent-filter>
            <meta-data android:name="android.appwidget.provider" android:resource="@xml/favourites_widget" />
        </receiver>

        <receiver
            android:name=".widgets.SchengenWidget"
            android:exported="false"
            android:label="@string/schengen_widget_label">
            <intent-filter>
                <action android:name="android.intent.action.TIMEZONE_CHANGED" />
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
                <action android:name="${applicationId}.WIDGET_CLICK" />
            </intent-filter>
            <meta-data android:name="android.appwidget.provider" android:resource="@xml/schengen_widget" />
        </receiver>

        <provider android:name="com.reactnativeandroidwidget.RNWidgetImageProvider" tools:node="remove" />
        <provider
            android:name=".widgets.WidgetImageProvider"
            android:authorities="${applicationId}.rnwidget.imageprovider"
            android:exported="true" />
    </application>
</manifest>
