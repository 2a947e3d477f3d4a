import {
  startHttpCarrier,
  startInProcessCarrier,
  type TestCarrier,
} from '../../carrier/testing/testCarriers';
import {ManualClock} from '../ManualClock';

type CarrierFixture = TestCarrier & {clock: ManualClock};

/** Runs defineTests against both implementations, with a new carrier at time 0 for each test. */
export function describeCarriers(
  topic: string,
  defineTests: (carrier: CarrierFixture) => void,
): void {
  describe.each([
    ['FakeTelephony', startInProcessCarrier],
    ['HttpTelephony', startHttpCarrier],
  ])(`%s ${topic}`, (_, startCarrier) => {
    const carrier = {} as CarrierFixture;

    beforeEach(async () => {
      const clock = new ManualClock(0);
      Object.assign(carrier, await startCarrier(clock), {clock});
    });

    afterEach(() => carrier.stop());

    defineTests(carrier);
  });
}
