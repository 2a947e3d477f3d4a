// Produces the same bundles as the root config, in less time when both platforms are built.
const releaseConfig = require('../../metro.config');

module.exports = {
  ...releaseConfig,
  // The default is one worker on a 2-core CI machine.
  maxWorkers: Math.max(releaseConfig.maxWorkers, 2),
  transformerPath: require.resolve('./sharedTransformer'),
};
