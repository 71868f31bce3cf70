const { version } = require('./package.json');

const APPLICATION_ID = 'com.xincheng.app';
const BRAND_COLOR = '#7C3AED';
const { EXPO_PUBLIC_WECHAT_APP_ID: wechatAppId, EXPO_PUBLIC_WECHAT_UNIVERSAL_LINK: universalLink } =
  process.env;

module.exports = {
  name: '薪程',
  slug: 'xincheng',
  version,
  platforms: ['ios', 'android'],
  scheme: ['xincheng', ...(wechatAppId ? [wechatAppId] : [])],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'zh-Hans': './native-locales/zh.json', en: './native-locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: universalLink ? [`applinks:${new URL(universalLink).host}`] : [],
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['weixin', 'weixinULAPI', 'weixinURLParamsAPI'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-localization',
    'expo-native-wechat',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: require('./native-locales/zh.json').ios
          .NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/launch.png',
        imageWidth: 88,
        backgroundColor: '#FDFBFD',
        dark: { image: './assets/launch.png', backgroundColor: '#0F071A' },
      },
    ],
  ],
};
