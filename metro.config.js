const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The table generators' source packages are large and never bundled.
  resolver: { blockList: [/[/\\]scripts[/\\]tables[/\\]node_modules[/\\].*/] },
});
