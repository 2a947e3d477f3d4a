import {useEffect, useRef} from 'react';

import type {WebViewProps} from '@shared/nativeComponents';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0, background: 'white'};

/**
 * A page cannot observe a cross-origin frame's navigation. The framed development page therefore
 * reports the redirect itself: parent.postMessage({redirectUrl}, '*').
 */
export function BrowserWebView({url, redirectUrl, onRedirect, onError}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent<{redirectUrl?: string} | null>) {
      if (
        source === frameRef.current?.contentWindow &&
        data?.redirectUrl?.startsWith(redirectUrl)
      ) {
        onRedirect(data.redirectUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [redirectUrl, onRedirect]);

  return <iframe ref={frameRef} title="Web view" src={url} onError={onError} style={FRAME_STYLE} />;
}
