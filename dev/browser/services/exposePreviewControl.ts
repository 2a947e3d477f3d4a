import type {PreviewCommandMessage, PreviewStateMessage} from './previewProtocol';
import type {PreviewSystem} from './PreviewSystem';

/** Serves previewProtocol to Playwright and, inside an iframe, to the embedding page. */
export function exposePreviewControl(system: PreviewSystem): void {
  window.previewControl = system;
  if (window.parent === window) {
    return;
  }

  window.addEventListener(
    'message',
    ({source, data}: MessageEvent<PreviewCommandMessage | null>) => {
      if (source === window.parent && data?.type === 'previewCommand') {
        system.runCommand(data.command);
      }
    },
  );

  const publishState = () => {
    const message: PreviewStateMessage = {type: 'previewState', state: system.getState()};
    window.parent.postMessage(message, '*');
  };
  system.changes.subscribe(publishState);
  publishState();
}
