<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/hero_end"
        android:startColor="@color/hero_start" />
</shape>
