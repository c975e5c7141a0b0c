const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${escapeRegExp(serverDirectory)}`)] },
});
