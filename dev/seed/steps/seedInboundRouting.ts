import type {EpochMs, PhoneNumber} from '@domain';

import {buildIvrMenu, buildIvrVersion} from '../../builders/calls';
import {MAIN_IVR_ID, MAIN_IVR_TREE} from '../northwind/ivr';
import {NORTHWIND_NUMBERS} from '../northwind/numbers';
import {NORTHWIND_QUEUES} from '../northwind/queues';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

function addNextNewYear(number: PhoneNumber, now: EpochMs): PhoneNumber {
  const holidays = [{date: `${new Date(now).getUTCFullYear() + 1}-01-01`, name: 'New Year’s Day'}];
  return {...number, businessHours: number.businessHours && {...number.businessHours, holidays}};
}

/** Writes the queues, the published IVR menu and the numbers. */
export async function seedInboundRouting(context: SeedContext): Promise<void> {
  const {carrier, createdAt, fixture, now} = context;

  context.queues = NORTHWIND_QUEUES.map(queue => ({...queue, createdAt}));
  await writeDocuments(context, 'queues', context.queues);

  const menu = buildIvrMenu({
    id: MAIN_IVR_ID,
    draft: MAIN_IVR_TREE,
    createdAt,
    updatedAt: createdAt,
  });
  await writeDocuments(context, 'ivrMenus', [menu]);
  await writeDocuments(context, 'ivrVersions', [buildIvrVersion(menu)]);

  context.numbers = await Promise.all(
    NORTHWIND_NUMBERS.map((number, index) =>
      fixture.addNumber({...addNextNewYear(number, now), createdAt: createdAt + index}),
    ),
  );
  await carrier.addOwnedNumbers(context.numbers.map(({e164}) => e164));
}
