<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.42"
        android:scaleY="0.42"
        android:translateX="-16.14"
        android:translateY="17.88">
        <group
            android:scaleX="0.66"
            android:scaleY="0.66"
            android:translateX="54.4"
            android:translateY="12.32">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M155 46C144 25 159 7 187 7Q205 7 219 13L215 20L227 17C248 28 262 48 259 68C258 79 251 86 241 86C246 79 244 71 239 66Q238 74 232 78C231 68 226 59 219 55Q218 61 214 64C206 46 186 38 166 48Z" />
        </group>
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M152 51V42Q160 38 168 42V51C195 55 211 73 212 98L214 127C208 140 182 148 157 154C132 148 112 140 106 127L108 98C109 73 125 55 152 51ZM126 86Q158 80 192 86C205 90 205 108 192 113L158 122L126 113C113 108 113 90 126 86ZM169 129a3 3 0 0 1 6 0v8a3 3 0 0 1-6 0ZM181 126a3 3 0 0 1 6 0v8a3 3 0 0 1-6 0ZM193 122a3 3 0 0 1 6 0v7a3 3 0 0 1-6 0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M133.5 100a7.5 10 0 1 0 15 0a7.5 10 0 1 0 -15 0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M168.5 100a7.5 10 0 1 0 15 0a7.5 10 0 1 0 -15 0Z" />
    </group>
</vector>
