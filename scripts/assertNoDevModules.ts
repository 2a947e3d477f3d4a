/** modulePaths are relative to the project root. */
export function assertNoDevModules(bundlePath: string, modulePaths: string[]): void {
  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith('dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`${bundlePath} contains dev modules: ${devModulePaths.join(', ')}`);
  }
}
