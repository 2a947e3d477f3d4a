import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {buildCommand} from '../testing/testCalls';

describeCarriers('numbers', carrier => {
  const e164 = '+442079460200';

  async function findFirstLondonNumber() {
    const capabilities = {voice: true, sms: false};
    const numbers = await carrier.telephony.searchNumbers({
      country: 'GB',
      areaCode: '020',
      capabilities,
    });
    return numbers[0];
  }

  it('searches by area code', async () => {
    expect(await findFirstLondonNumber()).toMatchObject({
      e164,
      locality: 'London',
      monthlyCost: {minorUnits: 150, currency: 'USD'},
    });
  });

  it('omits a purchased number from searches', async () => {
    await carrier.telephony.purchaseNumber(buildCommand({e164}));

    expect(await findFirstLondonNumber()).toMatchObject({e164: '+442079460201'});
  });

  it('returns the first result for a repeated commandId', async () => {
    const command = buildCommand({e164});
    await carrier.telephony.purchaseNumber(command);

    const result = await carrier.telephony.purchaseNumber(command);

    expect(result).toMatchObject({state: 'active', number: {e164}});
  });

  it('refuses to sell an owned number', async () => {
    await carrier.telephony.purchaseNumber(buildCommand({e164}));

    const result = carrier.telephony.purchaseNumber(buildCommand({e164}));

    await expect(result).rejects.toMatchObject({code: 'refused'});
  });

  it.each([
    ['pending', 'active'],
    ['failed', 'failed'],
  ] as const)('settles a %s purchase as %s', async (purchaseOutcome, state) => {
    await carrier.control.setNumberBehavior(e164, {purchaseOutcome});

    const result = await carrier.telephony.purchaseNumber(buildCommand({e164}));
    carrier.clock.advanceTo(10_000);

    expect(result.state).toBe('pending');
    expect(await carrier.takeEvents()).toMatchObject([{type: 'number.status', e164, state}]);
  });

  it('offers a released number again', async () => {
    await carrier.telephony.purchaseNumber(buildCommand({e164}));

    await carrier.telephony.releaseNumber(buildCommand({e164}));

    expect(await findFirstLondonNumber()).toMatchObject({e164});
  });
});
