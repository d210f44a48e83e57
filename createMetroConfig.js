const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** Toolchains and build output hold far more files than Metro should crawl or watch. */
const UNWATCHED_DIRECTORIES = ['.cache', 'toolchain/dist', 'test-results'];

function getRelativePath(repositoryPath) {
  return path.relative('.', path.join(__dirname, repositoryPath));
}

/** The Metro configuration of both Expo project roots: the repository and `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Without `module`, @hookform/resolvers/zod resolves to CommonJS and requires a second build of
  // react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...UNWATCHED_DIRECTORIES.map(
      (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}/`),
    ),
  ];
  // uniwind resolves both paths against the working directory.
  return withUniwindConfig(config, {
    cssEntryFile: getRelativePath('src/styles/index.css'),
    dtsFile: getRelativePath('src/styles/uniwind-types.d.ts'),
  });
};
