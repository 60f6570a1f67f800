import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hodi',
  slug: 'hodi',
  scheme: 'hodi',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  android: {
    package: 'org.hodi.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#15803D',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: { bundleIdentifier: 'org.hodi.app' },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-localization',
      {
        // Otherwise a phone set to Arabic would mirror the layout of a left-to-right language.
        supportsRTL: false,
        supportedLocales: ['en', 'fr', 'sw', 'ha', 'yo', 'ig', 'ak', 'wo', 'bm', 'am', 'zu', 'so', 'pt'],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 112, backgroundColor: '#FAFFFE' },
    ],
    [
      'expo-build-properties',
      { android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true } },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
