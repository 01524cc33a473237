const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// A module is evaluated at its first use, so screens that are not open cost start-up nothing.
config.transformer.getTransformOptions = async (...parts) => {
  const options = await getTransformOptions(...parts);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
