const isProduction = process.env.APP_VARIANT === 'production';
const applicationId = isProduction ? 'de.seeklar.app' : 'de.seeklar.app.dev';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: isProduction ? 'Seeklar' : 'Seeklar Dev',
  slug: 'seeklar',
  version: require('./package.json').version,
  scheme: isProduction ? 'seeklar' : 'seeklar-dev',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    infoPlist: { CFBundleDevelopmentRegion: 'de', RCTAsyncStorageExcludeFromBackup: false },
  },
  android: { package: applicationId },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
