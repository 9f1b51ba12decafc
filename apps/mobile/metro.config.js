const { getDefaultConfig } = require('expo/metro-config');

// React Native's own defaults cannot follow pnpm's workspace.
module.exports = getDefaultConfig(__dirname);
