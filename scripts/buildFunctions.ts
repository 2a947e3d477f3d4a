import path from 'node:path';

import {PROJECT_ROOT} from '@dev/stack/paths';

import firebaseConfig from '../firebase.json';
import {createFunctionsBundler} from './createFunctionsBundler';

async function main(): Promise<void> {
  const {source} = firebaseConfig.functions;
  const bundler = await createFunctionsBundler(
    'functions/src/index.ts',
    path.join(PROJECT_ROOT, source),
  );
  const {metafile} = await bundler.rebuild().finally(bundler.dispose);

  const modulePaths = Object.keys(metafile.inputs);
  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith('dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The production functions bundle contains ${devModulePaths.join(', ')}`);
  }
  console.log(`Bundled ${modulePaths.length} modules into ${source}, none from dev/`);
}

void main();
