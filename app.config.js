// Adds the settings that depend on the deployment (see .env.example) to app.json.
export default function addDeploymentSettings({ config }) {
  const linkDomain = process.env.EXPO_PUBLIC_LINK_DOMAIN ?? 'trips.example.com';
  const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const googlePlugins = googleClientId
    ? [
        [
          '@react-native-google-signin/google-signin',
          { iosUrlScheme: googleClientId.split('.').reverse().join('.') },
        ],
      ]
    : [];

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${linkDomain}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkDomain, pathPrefix: '/join/' }],
        },
      ],
    },
    plugins: [...config.plugins, ...googlePlugins],
  };
}
