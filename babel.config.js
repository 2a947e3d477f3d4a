// The targets are relative, because Metro shares its cache of transformed files between clones.
const alias = {
  '@core': './src/core',
  '@dev': './dev',
  '@domain': './domain/src',
  '@features': './src/features',
  '@navigation': './src/navigation',
  '@shared': './src/shared',
};

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    ['module-resolver', {alias, cwd: __dirname, extensions: ['.ts', '.tsx', '.js', '.json']}],
  ],
};
