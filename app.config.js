const path = require('node:path');

const blockedPermissions = require('./config/blockedPermissions');
const { findReleaseProblems } = require('./config/releaseProblems');

const BRAND_COLOR = '#0B2545';
const NOTIFICATION_COLOR = '#0B5FCC';

const variant = process.env.APP_VARIANT || 'development';
if (variant !== 'development' && variant !== 'production') {
  throw new Error(`APP_VARIANT is "${variant}", expected "development" or "production"`);
}
const isProduction = variant === 'production';

if (isProduction) {
  const problems = findReleaseProblems(process.env, path.join(__dirname, 'assets', 'content', 'bundle.json'));
  if (problems.length > 0) throw new Error(['Cannot build the production variant:', ...problems].join('\n- '));
}

const applicationId = isProduction ? 'de.seeklar.app' : 'de.seeklar.app.dev';
const iconSuffix = isProduction ? '' : '-development';
const buildNumber = process.env.BUILD_NUMBER || '1';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: isProduction ? 'Seeklar' : 'Seeklar Dev',
  slug: 'seeklar',
  version: require('./package.json').version,
  scheme: isProduction ? 'seeklar' : 'seeklar-dev',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `./assets/images/icon${iconSuffix}.png`,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      CFBundleLocalizations: ['de'],
      // There is no account, so the device backup is the only way to carry progress to a new phone.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: true,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: `./assets/images/adaptive-foreground${iconSuffix}.png`,
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
  },
  plugins: [
    './config/withoutPushEntitlement',
    ['expo-router', { sitemap: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: NOTIFICATION_COLOR }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
