import path from 'node:path';

import {PROJECT_ROOT} from '@dev/stack/paths';

import firebaseConfig from '../firebase.json';
import {assertNoDevModules} from './assertNoDevModules';
import {createFunctionsBundler} from './createFunctionsBundler';

async function main(): Promise<void> {
  const {source} = firebaseConfig.functions;
  const bundler = await createFunctionsBundler(
    'functions/src/index.ts',
    path.join(PROJECT_ROOT, source),
  );
  const {metafile} = await bundler.rebuild().finally(bundler.dispose);

  const modulePaths = Object.keys(metafile.inputs);
  assertNoDevModules(source, modulePaths);
  console.log(`Bundled ${modulePaths.length} modules into ${source}, none from dev/`);
}

void main();
