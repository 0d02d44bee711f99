const { version } = require('./package.json');
const { PALETTES } = require('./theme/tokens.js');

const APPLICATION_ID = 'app.dewsplit';
const ROSTER_MIME_TYPES = [
  'application/json',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
];
const ROSTER_TYPE_IDENTIFIERS = [
  'public.json',
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
];

function getServerHost() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https?:\/\//.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the Dewsplit server's URL, such as https://dewsplit.example.org; received "${apiUrl}".`,
    );
  }
  return new URL(apiUrl).hostname;
}

const serverHost = getServerHost();

module.exports = {
  name: 'Dewsplit',
  slug: 'dewsplit',
  scheme: 'dewsplit',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: [`applinks:${serverHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS copies an opened file into the app's inbox, where no security scope is needed.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Roster',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ROSTER_TYPE_IDENTIFIERS,
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.dark.page,
    },
    // Coordinates are rounded to about 1 km, so coarse location is sufficient.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['DEFAULT', 'BROWSABLE'],
        data: [{ scheme: 'https', host: serverHost, pathPrefix: '/r/' }],
      },
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ROSTER_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dewsplit uses your approximate location only to get the weather and the town name.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
};
