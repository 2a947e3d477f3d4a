import type {Device} from '@core/device';

export class FakeDevice implements Device {
  id = 'device-1';
  details = {
    name: 'Work phone',
    model: 'Pixel 9',
    systemName: 'Android',
    systemVersion: '16',
    appVersion: '1.0.0',
    buildNumber: '1',
  };
  suspendsInBackground = false;
  clipboardText = '';
  isSplashScreenVisible = true;
  readonly openedUrls: string[] = [];
  readonly dialedNumbers: string[] = [];

  copyText(text: string) {
    this.clipboardText = text;
  }

  async readClipboardText() {
    return this.clipboardText;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openPhoneDialer(phoneNumber: string) {
    this.dialedNumbers.push(phoneNumber);
  }

  async hideSplashScreen() {
    this.isSplashScreenVisible = false;
  }
}
