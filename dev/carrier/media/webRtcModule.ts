import type * as WebRtc from 'node-datachannel';

let loadedModule: typeof WebRtc | null = null;
const retainedTracks = new Set<WebRtc.Track>();

/** Imports the native module on demand, so a server without WebRTC clients never loads it. */
export async function loadWebRtcModule(): Promise<typeof WebRtc> {
  loadedModule ??= await import('node-datachannel');
  return loadedModule;
}

/** The module keeps a pointer to a garbage-collected track, on which its cleanup then crashes. */
export function retainTrack(track: WebRtc.Track): WebRtc.Track {
  retainedTracks.add(track);
  return track;
}

/** Closes every WebRTC connection of this process. Until then, the module keeps Node running. */
export function releaseWebRtcModule(): void {
  loadedModule?.cleanup();
  loadedModule = null;
  retainedTracks.clear();
}
