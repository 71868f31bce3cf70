/** Returns the build's settings, or throws with the names of those that are missing. */
export function readConfig() {
  // Expo inlines each variable at build time, and only where it is spelled out in full.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_WECHAT_APP_ID: process.env.EXPO_PUBLIC_WECHAT_APP_ID,
    EXPO_PUBLIC_WECHAT_UNIVERSAL_LINK: process.env.EXPO_PUBLIC_WECHAT_UNIVERSAL_LINK,
    EXPO_PUBLIC_REACHABILITY_URL: process.env.EXPO_PUBLIC_REACHABILITY_URL,
  };
  const missingNames = Object.keys(settings).filter((name) => !settings[name]);
  if (missingNames.length > 0) throw new Error(`Missing configuration: ${missingNames.join(', ')}`);

  return {
    firebase: {
      options: {
        apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      },
      firestoreHost: process.env.EXPO_PUBLIC_FIRESTORE_HOST,
      functionsOrigin: process.env.EXPO_PUBLIC_FUNCTIONS_ORIGIN,
    },
    wechat: {
      appId: settings.EXPO_PUBLIC_WECHAT_APP_ID,
      universalLink: settings.EXPO_PUBLIC_WECHAT_UNIVERSAL_LINK,
    },
    reachabilityUrl: settings.EXPO_PUBLIC_REACHABILITY_URL,
  };
}
