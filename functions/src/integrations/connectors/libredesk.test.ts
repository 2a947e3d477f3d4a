import {buildJsonResponse} from '@dev/crm/fakeCrmAccount';
import {createStubSession} from '@dev/crm/stubSession';

import {findContact} from '../engine';

it('parses a national number with the country code of the contact', async () => {
  const session = createStubSession('libredesk', () =>
    buildJsonResponse({
      data: [{id: 7, phone_number: '4155550132', phone_number_country_code: 'US'}],
    }),
  );

  expect(await findContact(session, '+14155550132', 'DE')).toMatchObject({id: '7'});
});
