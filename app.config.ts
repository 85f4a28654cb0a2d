import type { ExpoConfig } from 'expo/config';

import englishMetadata from './assets/locales/en.json';

const APP_IDENTIFIER = 'om.areesh.app';
/** `colors.primary`. The config loader cannot import the theme's TypeScript. */
const BRAND_COLOR = '#035DF9';

const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080');
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);

// Share links and passkeys belong to the server's domain, and both platforms require HTTPS for them.
const associatedHosts = apiUrl.protocol === 'https:' ? [apiUrl.hostname] : [];

const config: ExpoConfig = {
  name: 'Areesh',
  slug: 'areesh',
  scheme: 'areesh',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/app-icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  extra: { apiUrl: apiUrl.origin },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(buildNumber),
    associatedDomains: associatedHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: buildNumber,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy cached bookings and messages off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: associatedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/p/' }],
    })),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    [
      'expo-image-picker',
      {
        photosPermission: englishMetadata.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // `supportsRTL` is omitted because it resets the direction that the user chose on iOS.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishMetadata.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // iOS never shows this text, but expo-location links CoreMotion, and App Store Connect
        // rejects such a binary without NSMotionUsageDescription (ITMS-90683).
        motionUsagePermission: englishMetadata.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
