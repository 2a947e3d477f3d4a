// The targets are relative, because Metro shares its cache of transformed files between clones.
const alias = {
  '@core': './src/core',
  '@dev': './dev',
  '@domain': './domain/src',
  '@features': './src/features',
  '@navigation': './src/navigation',
  '@shared': './src/shared',
};

const TOOLKIT_CATEGORIES = [
  'array',
  'error',
  'function',
  'math',
  'object',
  'predicate',
  'promise',
  'string',
  'util',
];

function getToolkitEntryPoint(exportName) {
  const categoryEntryPoint = TOOLKIT_CATEGORIES.map(category => `es-toolkit/${category}`).find(
    entryPoint => exportName in require(entryPoint),
  );
  // A class has no entry point under its own name.
  const isClass = /^[A-Z]/.test(exportName);
  return isClass ? categoryEntryPoint : `${categoryEntryPoint}/${exportName}`;
}

// Metro does not remove unused exports, so these imports use the per-function entry points.
const importTransforms = {
  'es-toolkit': {transform: getToolkitEntryPoint, skipDefaultConversion: true},
  lodash: {transform: exportName => `lodash/${exportName}`},
};

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['transform-imports', importTransforms]],
  overrides: [
    {
      // A function, because Metro also loads this config without a modulePath.
      exclude: modulePath => modulePath?.includes('node_modules'),
      plugins: [
        ['module-resolver', {alias, cwd: __dirname, extensions: ['.ts', '.tsx', '.js', '.json']}],
      ],
    },
  ],
};
