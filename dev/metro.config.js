const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('woff2');

config.server.enhanceMiddleware = (metroMiddleware) => {
  const { createPrintEndpoint } = tsx.require('./server/createPrintEndpoint.ts', __filename);
  const printEndpoint = createPrintEndpoint();
  return (request, response, next) =>
    printEndpoint.handleRequest(request, response, () => metroMiddleware(request, response, next));
};

module.exports = config;
