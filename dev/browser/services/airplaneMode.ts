import type {Observable} from '@core/observable';

/** Requests to this URL fail with a network error without leaving the page. */
export const UNREACHABLE_URL = 'about:invalid';

/**
 * Fails the page's cross-origin requests, including those in flight, while isOnline is false.
 * The preview's own origin stays reachable, so the app can restart offline.
 */
export function installAirplaneMode(isOnline: Observable<boolean>): void {
  let abortController = new AbortController();
  if (!isOnline.getValue()) {
    abortController.abort(new TypeError('Failed to fetch: airplane mode is enabled'));
  }

  isOnline.subscribe(hasConnection => {
    if (hasConnection) {
      abortController = new AbortController();
    } else {
      abortController.abort(new TypeError('Failed to fetch: airplane mode was enabled'));
    }
    // Firestore restarts its streams on both events.
    window.dispatchEvent(new Event(hasConnection ? 'online' : 'offline'));
  });

  interceptFetch(() => abortController.signal);
  interceptXmlHttpRequest(() => abortController.signal);
  interceptImages(isOnline);
  const sendBeacon = navigator.sendBeacon.bind(navigator);
  // Returning false would make Firestore fall back to an image request.
  navigator.sendBeacon = (url, data) => !isOnline.getValue() || sendBeacon(url, data);
}

function interceptFetch(getOfflineSignal: () => AbortSignal): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    return isCrossOrigin(request.url)
      ? sendRequest(request, {signal: AbortSignal.any([request.signal, getOfflineSignal()])})
      : sendRequest(request);
  };
}

function interceptXmlHttpRequest(getOfflineSignal: () => AbortSignal): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      if (!isCrossOrigin(url)) {
        super.open(method, url);
        return;
      }
      const signal = getOfflineSignal();
      const abortRequest = () => this.abort();
      signal.addEventListener('abort', abortRequest);
      this.addEventListener('loadend', () => signal.removeEventListener('abort', abortRequest));
      super.open(method, signal.aborted ? UNREACHABLE_URL : url);
    }
  };
}

/** After a stream error, Firestore tests the network by loading an image from a public host. */
function interceptImages(isOnline: Observable<boolean>): void {
  Object.defineProperty(HTMLImageElement.prototype, 'src', {
    set(this: HTMLImageElement, url: string) {
      const isBlocked = !isOnline.getValue() && isCrossOrigin(url);
      this.setAttribute('src', isBlocked ? UNREACHABLE_URL : url);
    },
  });
}

function isCrossOrigin(url: string | URL): boolean {
  const {origin, protocol} = new URL(url, window.location.href);
  return protocol !== 'data:' && origin !== window.location.origin;
}
