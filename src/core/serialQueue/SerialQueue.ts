import {Mutex} from 'es-toolkit';

/** Runs asynchronous tasks one at a time, in call order. A failed task does not block the next. */
export class SerialQueue {
  private readonly mutex = new Mutex();

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await task();
    } finally {
      this.mutex.release();
    }
  }
}
