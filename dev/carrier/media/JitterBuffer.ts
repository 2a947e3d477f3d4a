import {FRAME_MS, toSampleCount} from '../audio/pcm';

const FRAME_LENGTH = toSampleCount(FRAME_MS);
const START_LENGTH = 3 * FRAME_LENGTH;
const MAX_LENGTH = 12 * FRAME_LENGTH;

/** Turns PCMU payloads that arrive in bursts into one frame per read. */
export class JitterBuffer {
  private bytes = Buffer.alloc(0);
  private isFilling = true;

  /** Discards the oldest audio beyond MAX_LENGTH, which bounds the delay. */
  addPayload(payload: Buffer): void {
    this.bytes = Buffer.concat([this.bytes, payload]).subarray(-MAX_LENGTH);
  }

  /** After an underrun, returns null until START_LENGTH bytes are buffered. */
  readFrame(): Buffer | null {
    this.isFilling = this.bytes.length < (this.isFilling ? START_LENGTH : FRAME_LENGTH);
    if (this.isFilling) {
      return null;
    }
    const frame = this.bytes.subarray(0, FRAME_LENGTH);
    this.bytes = this.bytes.subarray(FRAME_LENGTH);
    return frame;
  }
}
