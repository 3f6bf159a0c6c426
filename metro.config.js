const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// A module is evaluated when first used, so screens that are not open cost nothing at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './app/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
