const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Emulator data and build output change often and contain no app source.
const outputPatterns = ['.dev', 'build', 'test-results'].map(name => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
});
config.resolver.blockList = [config.resolver.blockList, outputPatterns].flat();

module.exports = config;
