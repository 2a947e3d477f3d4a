import type {Queue, User} from '@domain';

import {createTestContext, type TestContextOptions} from '../createTestContext';
import {CallDriver} from './CallDriver';

export * from './CallDriver';

/** A test context with a CallDriver and the fake carrier's controls. */
export async function createCallTestContext(options?: TestContextOptions) {
  const context = await createTestContext(options);
  return {...context, driver: new CallDriver(context), carrier: context.telephony.control};
}
export type CallTestContext = Awaited<ReturnType<typeof createCallTestContext>>;

/** Adds the available agent maya to the queue "support", which the default number targets. */
export async function createQueueTestContext(
  options: TestContextOptions & {queue?: Partial<Queue>; agent?: Partial<User>} = {},
) {
  const context = await createCallTestContext(options);
  const maya = await context.driver.addAgent(options.agent);
  await context.driver.addQueueWithNumber({memberIds: [maya.id], ...options.queue});
  return {...context, maya: await context.driver.getUser(maya)};
}
