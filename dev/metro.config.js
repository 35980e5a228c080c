const { createReadStream, readdirSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');

const STATIC_FILES = new Map([
  ['/', { filePath: path.join(__dirname, 'index.html'), contentType: 'text/html' }],
  ...readdirSync(FONT_DIRECTORY).map(fileName => [
    `/fonts/${fileName}`,
    { filePath: path.join(FONT_DIRECTORY, fileName), contentType: 'font/ttf' },
  ]),
]);

/** The browser preview. Its only module mapping is react-native to react-native-web. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      const staticFile = STATIC_FILES.get(request.url);
      if (!staticFile) {
        return metroMiddleware(request, response, next);
      }
      response.setHeader('Content-Type', staticFile.contentType);
      return createReadStream(staticFile.filePath).pipe(response);
    },
  },
});
