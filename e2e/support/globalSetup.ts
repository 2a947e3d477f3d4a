import {DEV_PROJECT_ID} from '@dev/devConfig';
import {recordIndexUsage} from '@dev/indexes/indexUsage';
import {startBundledPreview} from '@dev/stack/metro';
import {reservePortBlock} from '@dev/stack/ports';
import {exitWithError} from '@dev/stack/shutdown';
import {startStack} from '@dev/stack/startStack';

/** Starts a stack on free ports and returns its teardown. The workers inherit its environment. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  const config = await reservePortBlock();
  const stack = await startStack({config, appServers: [startBundledPreview]}).catch(exitWithError);

  return async () => {
    await recordIndexUsage(DEV_PROJECT_ID).finally(() => stack.stop());
    if (stack.externalRequestUrls.length > 0) {
      throw new Error(`Functions requested external URLs: ${stack.externalRequestUrls.join(', ')}`);
    }
  };
}
