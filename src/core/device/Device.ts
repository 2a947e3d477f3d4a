export interface DeviceDetails {
  name: string;
  model: string;
  systemName: string;
  systemVersion: string;
  appVersion: string;
  buildNumber: string;
}

export interface Device {
  /** Stable across restarts and sign-ins. */
  readonly id: string;
  readonly details: DeviceDetails;
  /** True on iOS, where an idle background app stops sending heartbeats and cannot ring. */
  readonly suspendsInBackground: boolean;
  copyText(text: string): void;
  readClipboardText(): Promise<string>;
  openUrl(url: string): Promise<void>;
  /** Opens the system dialer with phoneNumber entered. */
  openPhoneDialer(phoneNumber: string): Promise<void>;
  /** The launch screen covers the app until this is called. */
  hideSplashScreen(): Promise<void>;
}
