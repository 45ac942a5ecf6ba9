<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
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
            android:scaleX="0.7"
            android:scaleY="0.7"
            android:translateX="48"
            android:translateY="14.4">
            <path
                android:fillColor="#9C3140"
                android:pathData="M162 56C184 22 228 40 236 70C240 86 237 100 226 106C227 92 214 84 204 78Z" />
            <path
                android:fillColor="#D4504A"
                android:pathData="M155 46C144 25 159 7 187 7Q205 7 219 13L215 20L227 17C248 28 262 48 259 68C258 79 251 86 241 86C246 79 244 71 239 66Q238 74 232 78C231 68 226 59 219 55Q218 61 214 64C206 46 186 38 166 48Z" />
            <path
                android:fillColor="#9C3140"
                android:pathData="M160 45C168 20 218 20 247 58C216 25 174 25 160 45Z" />
            <path
                android:fillColor="#F08070"
                android:pathData="M154 35C153 17 174 8 200 12C178 12 162 20 154 35ZM229 22Q245 32 252 48Q241 34 224 25Z" />
        </group>
        <path
            android:fillColor="#F2B84B"
            android:pathData="M102.5 105a4.5 7.5 0 1 0 9 0a4.5 7.5 0 1 0 -9 0Z" />
        <path
            android:fillColor="#F2B84B"
            android:pathData="M149 54L150 43Q160 38 170 43L171 54Z" />
        <path
            android:fillColor="#C4862A"
            android:pathData="M163 41L170 43L171 54H163Z" />
        <path android:pathData="M160 50C128 50 109 70 108 98C108 110 108 118 106 127Q104 135 114 139Q134 147 155 149Q184 147 206 139Q216 135 214 127C212 118 212 110 212 98C211 70 192 50 160 50Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:startX="105.6"
                    android:startY="50"
                    android:endX="152.273"
                    android:endY="78.496"
                    android:startColor="#DDD8E2"
                    android:endColor="#B4BEDA"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <group>
            <clip-path android:pathData="M160 50C128 50 109 70 108 98C108 110 108 118 106 127Q104 135 114 139Q134 147 155 149Q184 147 206 139Q216 135 214 127C212 118 212 110 212 98C211 70 192 50 160 50Z" />
            <path
                android:fillColor="#7C87AE"
                android:pathData="M176 46C198 64 201 100 198 120L104 130V152H220V46Z" />
            <path
                android:fillColor="#F2B84B"
                android:pathData="M104 88Q128 78 149 77C148 66 150 56 154 48H167C162 56 160 66 161 77Q190 77 216 89V99Q156 80 104 98Z" />
            <path
                android:fillColor="#C4862A"
                android:pathData="M197 82L216 89V99L199 94Z" />
            <path
                android:pathData="M113 89Q131 82 147 81M153 73Q153 62 157 54"
                android:strokeColor="#FFE09A"
                android:strokeLineCap="round"
                android:strokeLineJoin="round"
                android:strokeWidth="2.5" />
        </group>
        <path
            android:fillColor="#1B1F30"
            android:pathData="M124 93Q155 87 190 93C201 96 203 108 196 114L155 128L119 118C113 110 114 96 124 93Z" />
        <path
            android:fillColor="#B4BEDA"
            android:pathData="M106 110Q128 120 155 123Q188 119 209 100L213 108C206 132 182 146 155 153C132 148 112 138 105 122Q103 114 106 110Z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#4A5278"
            android:pathData="M209 100L213 108C206 132 182 146 155 153V148C180 140 198 126 204 105Z" />
        <path
            android:fillColor="#E4E9F5"
            android:pathData="M108 114Q130 123 155 126V148C134 143 112 134 108 114Z" />
        <path android:pathData="M121 104a16 16 0 1 0 32 0a16 16 0 1 0 -32 0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:centerX="137"
                    android:centerY="104"
                    android:gradientRadius="16"
                    android:startColor="#99FFA53A"
                    android:endColor="#00FFA53A"
                    android:type="radial" />
            </aapt:attr>
        </path>
        <path android:pathData="M158 104a16 16 0 1 0 32 0a16 16 0 1 0 -32 0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:centerX="174"
                    android:centerY="104"
                    android:gradientRadius="16"
                    android:startColor="#99FFA53A"
                    android:endColor="#00FFA53A"
                    android:type="radial" />
            </aapt:attr>
        </path>
        <path
            android:fillColor="#FFE09A"
            android:pathData="M130 104a7 9.5 0 1 0 14 0a7 9.5 0 1 0 -14 0Z" />
        <path
            android:fillColor="#FFE09A"
            android:pathData="M167 104a7 9.5 0 1 0 14 0a7 9.5 0 1 0 -14 0Z" />
        <path
            android:fillColor="#FFF6DF"
            android:pathData="M132 102a4 5.5 0 1 0 8 0a4 5.5 0 1 0 -8 0Z" />
        <path
            android:fillColor="#FFF6DF"
            android:pathData="M169 102a4 5.5 0 1 0 8 0a4 5.5 0 1 0 -8 0Z" />
        <path
            android:pathData="M167 130v7M176 127v7M185 124v6"
            android:strokeColor="#4A5278"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
        <path
            android:pathData="M118 76Q124 62 139 57"
            android:strokeColor="#FFF6DF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#C4862A"
            android:pathData="M202 103a8 8 0 1 0 16 0a8 8 0 1 0 -16 0Z" />
        <path
            android:fillColor="#F2B84B"
            android:pathData="M204 102a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z" />
    </group>
</vector>
