const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Packages whose default build needs Node, and whose browser build is plain JavaScript. */
const portableInBrowserBuild = ['jschardet'];

// React Native's defaults already inline requires, so a module runs when it is first used.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest(context, name, platform) {
      const asBrowser = portableInBrowserBuild.includes(name);
      const conditions = asBrowser ? { unstable_conditionNames: ['browser'] } : {};
      return context.resolveRequest({ ...context, ...conditions }, name, platform);
    },
  },
});
