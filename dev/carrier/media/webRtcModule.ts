import type * as WebRtc from 'node-datachannel';

let loadedModule: typeof WebRtc | null = null;

/** Imports the native module on demand, so a server without WebRTC clients never loads it. */
export async function loadWebRtcModule(): Promise<typeof WebRtc> {
  loadedModule ??= await import('node-datachannel');
  return loadedModule;
}

/** Closes every WebRTC connection of this process. Until then, the module keeps Node running. */
export function releaseWebRtcModule(): void {
  loadedModule?.cleanup();
  loadedModule = null;
}
