<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="cover_helm_size">240dp</dimen>
</resources>
