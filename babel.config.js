const path = require('node:path');

const ALIAS_DIRECTORIES = {
  '@core': 'src/core',
  '@dev': 'dev',
  '@domain': 'domain/src',
  '@features': 'src/features',
  '@navigation': 'src/navigation',
  '@shared': 'src/shared',
};

const alias = Object.fromEntries(
  Object.entries(ALIAS_DIRECTORIES).map(([name, directory]) => [
    name,
    path.join(__dirname, directory),
  ]),
);

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {alias, extensions: ['.ts', '.tsx', '.js', '.json']}]],
};
