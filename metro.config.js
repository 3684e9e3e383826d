const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const matchDirectory = name =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, name) + path.sep)}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // An import from these directories fails the phone bundle instead of shipping.
    blockList: ['dev', 'server'].map(matchDirectory),
  },
});
