const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro's progress output calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

// Metro takes one inlined import of RTK Query for a require(), and would bundle
// Redux Toolkit's CommonJS build beside its ES module.
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === '@reduxjs/toolkit';
  return context.resolveRequest(
    { ...context, isESMImport },
    moduleName,
    platform
  );
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});

module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
