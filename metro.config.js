const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryResolver } = require('@sentry/react-native/metro');

// Metro's progress output calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

// Leaves Sentry's browser-only session replay out of the bundles.
module.exports = withSentryResolver(getDefaultConfig(__dirname), false);
