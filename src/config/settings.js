// Expo inlines each EXPO_PUBLIC_ variable at build time. .env.example lists them.
export const settings = {
  firebase: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  google: {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  },
  app: {
    mailDomain: process.env.EXPO_PUBLIC_MAIL_DOMAIN,
    linkBaseUrl: `https://${process.env.EXPO_PUBLIC_LINK_DOMAIN}`,
  },
};
