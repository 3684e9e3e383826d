// Checks what can be checked in android/ and ios/ without the platform SDKs.
import './nativeChecks/android.mjs';
import './nativeChecks/ios.mjs';
import './nativeChecks/linking.mjs';
