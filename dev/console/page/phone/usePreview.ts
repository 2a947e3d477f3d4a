import {useEffect, useRef, useState} from 'react';

import type {
  PreviewCommand,
  PreviewCommandMessage,
  PreviewState,
  PreviewStateMessage,
} from '@dev/browser/services/previewProtocol';
import {TEST_PASSWORD} from '@dev/seed/testLogins';

/** Controls the app preview that frameRef's iframe loads from previewUrl. */
export function usePreview(previewUrl: string) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState<PreviewState | null>(null);

  useEffect(() => {
    function receiveMessage({source, data}: MessageEvent<PreviewStateMessage>): void {
      if (source === frameRef.current?.contentWindow && data.type === 'previewState') {
        setState(data.state);
      }
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);

  function sendCommand(command: PreviewCommand): void {
    const message: PreviewCommandMessage = {type: 'previewCommand', command};
    frameRef.current?.contentWindow?.postMessage(message, previewUrl);
  }

  function signIn(email: string): void {
    const query = new URLSearchParams({email, password: TEST_PASSWORD});
    frameRef.current?.contentWindow?.location.replace(`${previewUrl}/?${query}`);
  }

  return {frameRef, state, sendCommand, signIn};
}

export interface PreviewControlProps {
  state: PreviewState;
  sendCommand(command: PreviewCommand): void;
}
