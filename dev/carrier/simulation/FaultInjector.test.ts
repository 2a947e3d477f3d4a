import {range} from 'es-toolkit';

import {ManualClock} from '../../testing/ManualClock';
import type {FaultRates} from '../control/types';
import {FakeTelephony} from '../FakeTelephony';
import {buildSmsCommand, BUSINESS_NUMBER, CUSTOMER_NUMBER} from '../testing/testCalls';

/** Emits 20 numbered events and returns their numbers in delivery order. */
function deliverEvents(rates: FaultRates): number[] {
  const clock = new ManualClock(0);
  const telephony = new FakeTelephony({clock});
  telephony.control.setFaults(rates);
  for (const index of range(20)) {
    telephony.control.sendMessage({
      from: CUSTOMER_NUMBER,
      to: BUSINESS_NUMBER,
      body: String(index),
    });
  }
  clock.advanceTo(1000);
  return telephony
    .takePendingEvents()
    .flatMap(event => ('body' in event ? Number(event.body) : []));
}

it('delivers each event twice at duplicateRate 1', () => {
  expect(deliverEvents({duplicateRate: 1}).slice(0, 4)).toEqual([0, 0, 1, 1]);
});

it('delivers no event at dropRate 1', () => {
  expect(deliverEvents({dropRate: 1})).toEqual([]);
});

it('reorders events without losing any', () => {
  const indexes = deliverEvents({reorderRate: 0.5});

  expect(indexes).not.toEqual(range(20));
  expect(indexes.toSorted((first, second) => first - second)).toEqual(range(20));
});

it('derives its faults from the seed', () => {
  const rates = {duplicateRate: 0.3, reorderRate: 0.3, dropRate: 0.3};

  const indexes = deliverEvents({...rates, seed: 1});

  expect(deliverEvents({...rates, seed: 1})).toEqual(indexes);
  expect(deliverEvents({...rates, seed: 2})).not.toEqual(indexes);
});

it('fails one command after skipCount others', async () => {
  const telephony = new FakeTelephony({clock: new ManualClock(0)});
  telephony.control.failNextCommand({name: 'sendSms', code: 'refused', skipCount: 1});

  const results = await Promise.allSettled(
    range(3).map(() => telephony.sendSms(buildSmsCommand())),
  );

  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
