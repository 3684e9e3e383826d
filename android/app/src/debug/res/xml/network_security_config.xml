<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Metro serves the bundle over HTTP. -->
    <base-config cleartextTrafficPermitted="true" />
    <debug-overrides>
        <trust-anchors>
            <!-- Written by the copyDevelopmentCa task. -->
            <certificates src="@raw/development_ca" />
        </trust-anchors>
    </debug-overrides>
</network-security-config>
