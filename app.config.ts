import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ACCENT_COLOR = '#38bdf8';
const APPLICATION_ID = 'app.plumbline.mobile';

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
    name: 'Plumbline',
    slug: 'plumbline',
    description: 'Gait, balance and fall-risk monitor',
    scheme: 'plumbline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        supportsTablet: false,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            NSLocalNetworkUsageDescription:
                'Plumbline uploads recordings to the server that you set in Settings, which can be on your local network.',
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: ACCENT_COLOR,
        },
        // Without it, Android 12 and later deliver about 5 samples per second.
        permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
        // Declared by the project template and by libraries, for features that the app does not use.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.ACTIVITY_RECOGNITION',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        ['expo-router', { root: 'src/routes' }],
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 200, backgroundColor: ACCENT_COLOR },
        ],
        [
            'expo-sensors',
            {
                motionPermission:
                    'Plumbline uses the motion sensors to measure walking and balance during a test.',
            },
        ],
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        // Its backup rules also keep files out of Android's phone-to-phone transfer, which ignores
        // `allowBackup`.
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
        // Android cannot limit http to address ranges, so the endpoint form does that.
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ],
};

export default config;
