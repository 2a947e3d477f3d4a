// Fails if features import each other in a cycle. ESLint checks the other import boundaries.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {memoize, uniq} from 'es-toolkit';

const FEATURES_DIRECTORY = 'src/features';

const listImportedFeatures = memoize((featureName: string): string[] => {
  const directory = path.join(FEATURES_DIRECTORY, featureName);
  const sourceText = readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
    .map(filePath => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
  return uniq(sourceText.match(/(?<=from '@features\/)\w+/g) ?? []);
});

function assertNoCycle(featureName: string, importerNames: string[]): void {
  const importChain = [...importerNames, featureName];
  if (importerNames.includes(featureName)) {
    throw new Error(`Features import each other in a cycle: ${importChain.join(' -> ')}`);
  }
  listImportedFeatures(featureName).forEach(importedName =>
    assertNoCycle(importedName, importChain),
  );
}

readdirSync(FEATURES_DIRECTORY, {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .forEach(({name}) => assertNoCycle(name, []));
