import {useEffect, useRef, useState} from 'react';

import type {
  PreviewAccountMessage,
  PreviewCommand,
  PreviewCommandMessage,
  PreviewState,
  PreviewStateMessage,
} from '@dev/browser/services/previewProtocol';

type PreviewMessage = PreviewStateMessage | PreviewAccountMessage;

/** Controls the app preview that frameRef's iframe loads from previewUrl. */
export function usePreview(previewUrl: string) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState<PreviewState | null>(null);
  const [accountEmail, setAccountEmail] = useState<string | null>(null);

  useEffect(() => {
    function receiveMessage({source, data}: MessageEvent<PreviewMessage>): void {
      if (source !== frameRef.current?.contentWindow) {
        return;
      }
      if (data.type === 'previewState') {
        setState(data.state);
      } else if (data.type === 'previewAccount') {
        setAccountEmail(data.email);
      }
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);

  function sendCommand(command: PreviewCommand): void {
    const message: PreviewCommandMessage = {type: 'previewCommand', command};
    frameRef.current?.contentWindow?.postMessage(message, previewUrl);
  }

  return {frameRef, state, accountEmail, sendCommand};
}

export interface PreviewControlProps {
  state: PreviewState;
  sendCommand(command: PreviewCommand): void;
}
