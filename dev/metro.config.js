const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'dev', 'node_modules', 'src'].map((directory) =>
  path.resolve(__dirname, '..', directory)
);

// A --no-dev bundle inlines the API port, and Metro's cache key ignores environment variables.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_API_PORT}`;

module.exports = config;
