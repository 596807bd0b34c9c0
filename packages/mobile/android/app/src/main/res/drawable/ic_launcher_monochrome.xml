<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.6" android:scaleY="0.6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M526 792h96a26 26 0 0 1 0 52h-96a26 26 0 0 1 0-52zM720 792h96a26 26 0 0 1 0 52h-96a26 26 0 0 1 0-52z" />
        <group android:pivotX="318" android:pivotY="636" android:rotation="-43">
            <path
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd"
                android:pathData="M378 578h530a58 58 0 0 1 0 116H378zM493 602h80l-27 68h-80zM651 602h80l-27 68h-80zM809 602h80l-27 68h-80z" />
        </group>
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M220 636a98 98 0 0 1 196 0v156h12a26 26 0 0 1 0 52H208a26 26 0 0 1 0-52h12zM275 636a43 43 0 0 1 86 0a43 43 0 0 1-86 0z" />
    </group>
</vector>
