import type {JSHandle, Page} from '@playwright/test';

import type {PermissionName, PermissionState} from '@core/permissions';
import type {PreviewCommand, PreviewState} from '@dev/browser/services/previewProtocol';
import {measureMeanLevel} from '@dev/carrier/audio/analysis';
import {SAMPLE_RATE_HZ} from '@dev/carrier/audio/pcm';

import {getRemoteStream, recordStream} from './audio';

export type TabLabel = 'Home' | 'Calls' | 'Messages' | 'Insights' | 'Settings';

/** The app in one browser context, with the controls of the device around it. */
export class Phone {
  constructor(readonly page: Page) {}

  async openTab(label: TabLabel): Promise<void> {
    // Segmented controls are tab lists too, and a badge extends a tab's accessible name.
    const tabBar = this.page
      .getByRole('tablist')
      .filter({has: this.page.getByRole('tab', {name: 'Insights'})});
    await tabBar.getByRole('tab', {name: new RegExp(`^${label}`)}).click();
  }

  /** Starts the app cold. Its storage, the permissions and airplane mode are kept. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  setAirplaneMode(isEnabled: boolean): Promise<void> {
    return this.runDeviceCommand({type: 'setAirplaneMode', isEnabled});
  }

  setPermission(name: PermissionName, status: PermissionState): Promise<void> {
    return this.runDeviceCommand({type: 'setPermission', name, status});
  }

  runDeviceCommand(command: PreviewCommand): Promise<void> {
    return this.page.evaluate(argument => window.previewControl.runCommand(argument), command);
  }

  /** Returns the notifications, audio route and other state outside the app's screens. */
  getDeviceState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.previewControl.getState());
  }

  /** Plays a -12 dBFS tone into the microphone, or silence for null. */
  setMicrophoneTone(frequencyHz: number | null): Promise<void> {
    return this.page.evaluate(argument => window.setMicrophoneTone(argument), frequencyHz);
  }

  /** Waits for call audio, then returns the dBFS level of frequencyHz over half a second. */
  async measureTone(frequencyHz: number): Promise<number> {
    const stream = (await this.page.waitForFunction(getRemoteStream)) as JSHandle<MediaStream>;
    const samples = await stream.evaluate(recordStream, SAMPLE_RATE_HZ);
    return measureMeanLevel(Float32Array.from(samples), frequencyHz);
  }
}
