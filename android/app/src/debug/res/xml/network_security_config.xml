<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds load their code from Metro over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
