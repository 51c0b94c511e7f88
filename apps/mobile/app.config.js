module.exports = ({ config }) => {
  // The address is compiled into the bundle, so a build without it could never reach a server.
  if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; expected the URL of the Kalitka server.');
  }
  return config;
};
