import {forkOpenIdProvider} from '@dev/testing/accounts/openIdProvider';
import {createRequestContext, validRequests, type RequestContext} from '@dev/testing/commands';
import {commandTable, getCommandDefinition, type CommandName} from '@domain';

let provider: Awaited<ReturnType<typeof forkOpenIdProvider>>;
let context: RequestContext;

beforeAll(async () => {
  provider = await forkOpenIdProvider();
  context = await createRequestContext(provider.issuer);
});

afterAll(() => provider.stopProcess());

it.each(Object.keys(commandTable) as CommandName[])(
  '%s answers a valid request with only its declared output',
  async name => {
    const {caller, input} = await validRequests[name](context);

    const output = await context.runCommand(caller, name, input);
    await context.flushPendingEvents();

    expect(output).toEqual(getCommandDefinition(name).output?.parse(output));
  },
);
