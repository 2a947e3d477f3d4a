import type {MicrophoneMeter} from '@core/audio';
import {Emitter, type Listener} from '@core/observable';

export class FakeMicrophoneMeter implements MicrophoneMeter {
  readonly levels = new Emitter<number>();
  isMetering = false;

  async startMetering(onLevel: Listener<number>) {
    const unsubscribe = this.levels.subscribe(onLevel);
    this.isMetering = true;
    return () => {
      unsubscribe();
      this.isMetering = false;
    };
  }
}
