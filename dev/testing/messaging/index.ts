import type {PhoneNumber} from '@domain';

import {createTestContext, type TestContextOptions} from '../createTestContext';
import {MessagingDriver} from './MessagingDriver';

export * from './MessagingDriver';

/** A test context with the admin maya, the number "london" and a MessagingDriver. */
export async function createMessagingTestContext(
  options: TestContextOptions & {sender?: Partial<PhoneNumber>} = {},
) {
  const context = await createTestContext(options);
  const [admin, sender] = await Promise.all([
    context.workspace.addUser({role: 'admin'}),
    context.workspace.addNumber(options.sender),
  ]);
  const driver = new MessagingDriver(context, admin, sender);
  return {...context, admin, sender, driver, carrier: context.telephony.control};
}
