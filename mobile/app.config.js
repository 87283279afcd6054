// What depends on the build's settings. The rest is in app.json.
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
  };
};
