import {test as baseTest, expect} from '@playwright/test';

import type {WorkspaceFixtureOptions} from '@dev/builders/WorkspaceFixture';
import {
  createCarrierControlClient,
  type CarrierControlClient,
} from '@dev/carrier/CarrierControlClient';
import type {DevConfig} from '@dev/devConfig';
import {CommandClient, type Login} from '@dev/stack/CommandClient';
import {readDevConfig} from '@dev/stack/environment';
import {createStackWorkspace, type StackWorkspace} from '@dev/stack/StackWorkspace';
import {TimerClient} from '@dev/stack/timers/TimerClient';
import type {CommandInput, CommandName, CommandOutput} from '@domain';

import {launchPhone, type PhoneOptions} from './launchPhone';
import {collectPageProblems} from './pageProblems';
import type {Phone} from './Phone';

interface Fixtures {
  config: DevConfig;
  carrier: CarrierControlClient;
  timers: TimerClient;
  /** Set with test.use. */
  workspaceOptions: WorkspaceFixtureOptions;
  /** A new workspace without members. */
  workspace: StackWorkspace;
  /** The pages' errors and warnings. The test fails unless this is empty when it ends. */
  pageProblems: string[];
  /** Starts the app on a new device, signed in as login, or signed out for null. */
  openPhone(login: Login | null, options?: PhoneOptions): Promise<Phone>;
  runCommand<Name extends CommandName>(
    login: Login,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandOutput<Name>>;
  /** Waits for a timer with this name in workspace, then runs it as if it were due. */
  fastForwardTimer(name: string): Promise<void>;
}

/** A call that outlived its test would keep the carrier and the functions busy during others. */
async function hangUpCalls(workspace: StackWorkspace, carrier: CarrierControlClient) {
  for (const {e164} of await workspace.listDocuments('numbers')) {
    const legs = [
      ...(await carrier.listLegs({isActive: true, from: e164})),
      ...(await carrier.listLegs({isActive: true, to: e164})),
    ];
    await Promise.all(legs.map(({legId}) => carrier.hangUp(legId)));
  }
}

export const test = baseTest.extend<Fixtures>({
  config: readDevConfig(),
  carrier: ({config}, provide) => provide(createCarrierControlClient(config.urls.carrier)),
  timers: ({config}, provide) => provide(new TimerClient(config)),
  workspaceOptions: [{}, {option: true}],

  async workspace({workspaceOptions, carrier}, provide) {
    const workspace = await createStackWorkspace(workspaceOptions);
    await provide(workspace);
    await hangUpCalls(workspace, carrier);
  },

  async pageProblems({}, provide) {
    const pageProblems: string[] = [];
    await provide(pageProblems);
    expect(pageProblems, 'page errors and console warnings').toEqual([]);
  },

  async context({context, pageProblems}, provide) {
    collectPageProblems(context, pageProblems);
    await provide(context);
  },

  async openPhone({browser, config, pageProblems}, provide) {
    const phones: Phone[] = [];
    await provide(async (login, options) => {
      const phone = await launchPhone({browser, config, pageProblems}, login, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({page}) => page.context().close()));
  },

  runCommand: ({config}, provide) =>
    provide(async (login, name, input) => {
      const client = await CommandClient.signIn(config, login);
      return client.runCommand(name, input);
    }),

  fastForwardTimer: ({timers, workspace}, provide) =>
    provide(async name => {
      const filter = {workspaceId: workspace.workspaceId, name};
      await expect.poll(() => timers.listTimers(filter), `timer ${name}`).not.toEqual([]);
      await timers.fastForwardTimers(filter);
    }),
});
