<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.6" android:scaleY="0.6">
        <path
            android:fillColor="#6CB2FF"
            android:pathData="M526 792h96a26 26 0 0 1 0 52h-96a26 26 0 0 1 0-52zM720 792h96a26 26 0 0 1 0 52h-96a26 26 0 0 1 0-52z" />
        <group android:pivotX="318" android:pivotY="636" android:rotation="-43">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M378 578h530a58 58 0 0 1 0 116H378z" />
            <path
                android:fillColor="#FFB300"
                android:pathData="M502 578h80l-46 116h-80zM660 578h80l-46 116h-80zM818 578h80l-46 116h-80z" />
        </group>
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M220 636a98 98 0 0 1 196 0v156h12a26 26 0 0 1 0 52H208a26 26 0 0 1 0-52h12z" />
        <path
            android:fillColor="#0761E0"
            android:pathData="M275 636a43 43 0 0 1 86 0a43 43 0 0 1-86 0z" />
    </group>
</vector>
