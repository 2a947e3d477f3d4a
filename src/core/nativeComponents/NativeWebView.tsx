import {WebView} from 'react-native-webview';

import type {WebViewProps} from '@shared/nativeComponents';

/** The library opens any other origin externally, before onShouldStartLoadWithRequest sees it. */
const ALL_ORIGINS = ['*'];

export function NativeWebView({url, redirectUrl, onRedirect, onError}: WebViewProps) {
  function shouldLoadRequest(request: {url: string}): boolean {
    const isRedirect = request.url.startsWith(redirectUrl);
    if (isRedirect) {
      onRedirect(request.url);
    }
    return !isRedirect;
  }

  return (
    <WebView
      source={{uri: url}}
      // Keeps the next user of this phone from inheriting the identity provider's session.
      incognito
      startInLoadingState
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onError={onError}
    />
  );
}
