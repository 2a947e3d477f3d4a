import {buildIvrMenu, buildIvrVersion} from '../../builders/calls';
import {MAIN_IVR_ID, MAIN_IVR_TREE} from '../northwind/ivr';
import {NORTHWIND_NUMBERS} from '../northwind/numbers';
import {NORTHWIND_QUEUES} from '../northwind/queues';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

/** Writes the queues, the published IVR menu and the numbers. */
export async function seedInboundRouting(context: SeedContext): Promise<void> {
  const {carrier, createdAt, fixture} = context;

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
      fixture.addNumber({...number, createdAt: createdAt + index}),
    ),
  );
  await carrier.addOwnedNumbers(context.numbers.map(({e164}) => e164));
}
