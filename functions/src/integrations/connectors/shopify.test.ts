import {buildJsonResponse} from '@dev/crm/fakeCrmAccount';
import {createStubSession} from '@dev/crm/stubSession';

import {CrmError, findContact} from '../engine';

it('rejects a GraphQL error instead of reporting no match', async () => {
  const session = createStubSession('shopify', () =>
    buildJsonResponse({data: {customer: null}, errors: [{message: 'Access denied'}]}),
  );

  await expect(findContact(session, '+14155550132', 'US')).rejects.toThrow(CrmError);
});
