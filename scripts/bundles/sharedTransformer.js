// Metro caches transforms per platform, although most modules compile to the same code for both.
// This transformer stores those results in SHARED_TRANSFORM_DIRECTORY, which lasts for one build.
const {existsSync, mkdirSync, readFileSync, writeFileSync} = require('node:fs');
const path = require('node:path');
const {deserialize, serialize} = require('node:v8');

const releaseConfig = require('../../metro.config');

const releaseTransformer = require(releaseConfig.transformerPath);

/** The expressions that babel-preset-expo replaces with a platform's value. */
const PLATFORM_EXPRESSION_PATTERN = /Platform\W+(OS|select)\b|EXPO_OS/;

async function transformModule(config, projectRoot, modulePath, source, options) {
  const runTransform = () =>
    releaseTransformer.transform(config, projectRoot, modulePath, source, options);
  if (options.type !== 'module' || PLATFORM_EXPRESSION_PATTERN.test(source.toString())) {
    return runTransform();
  }

  const resultPath = path.join(process.env.SHARED_TRANSFORM_DIRECTORY, modulePath);
  if (existsSync(resultPath)) {
    return deserialize(readFileSync(resultPath));
  }
  const result = await runTransform();
  mkdirSync(path.dirname(resultPath), {recursive: true});
  writeFileSync(resultPath, serialize(result));
  return result;
}

module.exports = {...releaseTransformer, transform: transformModule};
