const { getDefaultConfig } = require('expo/metro-config');

// The working directory is the Expo project: dev/ and bench/ re-export this file.
const config = getDefaultConfig(process.cwd());

// With inline requires a module is evaluated at its first use, so a launch skips most screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
