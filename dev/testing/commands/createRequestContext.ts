import {SECOND_MS, type CommandInput, type CommandName, type User} from '@domain';

import {ACCOUNT_KEY, CRM_CUSTOMER} from '../../crm/createCrmTestContext';
import {FakeCrm} from '../../crm/FakeCrm';
import {buildDevConfig} from '../../devConfig';
import {buildDevSignInConfig, buildDevSsoProvider} from '../../functions/devSignInConfig';
import {createCallTestContext} from '../calls';
import type {TestCaller} from '../createTestContext';
import {getRecipientPhone} from '../messaging';

/**
 * A workspace in which each request creates its own members and documents, so that requests can
 * run in any order and any number of times. ssoIssuer comes from forkOpenIdProvider.
 */
export async function createRequestContext(ssoIssuer: string) {
  const crm = new FakeCrm();
  crm.updateAccount(ACCOUNT_KEY, {contacts: [CRM_CUSTOMER]});
  const signInConfig = {
    ...buildDevSignInConfig(buildDevConfig()),
    ssoProviders: [buildDevSsoProvider(ssoIssuer)],
  };
  const context = await createCallTestContext({
    settings: {defaultNumberId: 'london'},
    dependencies: {crmTransport: crm, getSignInConfig: () => signInConfig},
  });
  const {workspace, driver, auth, clock, carrier} = context;
  const [admin] = await Promise.all([
    workspace.addUser({id: 'alex', name: 'Alex Morgan', role: 'admin'}),
    workspace.addNumber(),
  ]);

  let idCount = 0;
  let phoneCount = 0;
  const createId = () => `id-${idCount++}`;
  const createPhone = () => getRecipientPhone(phoneCount++);

  /** Returns the claims of a sign-in made now to a new account without a workspace. */
  async function addAccount(phoneNumber?: string) {
    const uid = createId();
    const email = `${uid}@northwind.example`;
    await auth.createUser({uid, email, emailVerified: true, phoneNumber});
    return {uid, email, email_verified: true, auth_time: clock.now() / SECOND_MS};
  }

  async function addNumber() {
    const number = await workspace.addNumber({id: createId(), e164: createPhone(), country: 'US'});
    carrier.addOwnedNumbers([number.e164]);
    return number;
  }

  return {
    ...context,
    admin,
    createId,
    createPhone,
    addAccount,
    addNumber,
    addMember: (role: User['role'] = 'agent') => driver.addAgent({id: createId(), role}),
    addContact: () =>
      workspace.addContact({id: createId(), phone: createPhone(), timezone: 'Europe/London'}),
  };
}

export type RequestContext = Awaited<ReturnType<typeof createRequestContext>>;

export interface ValidRequest<Name extends CommandName> {
  caller: TestCaller;
  input: CommandInput<Name>;
}

/** Each entry creates the state that its command needs, and returns a request that succeeds. */
export type RequestTable = {
  [Name in CommandName]: (context: RequestContext) => Promise<ValidRequest<Name>>;
};
