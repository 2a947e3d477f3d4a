import {readFileSync} from 'node:fs';
import path from 'node:path';

import {compact, mapValues} from 'es-toolkit';

import {buildJsonResponse} from '@dev/crm/fakeCrmAccount';
import {LOOKUP_EXAMPLES} from '@dev/crm/lookupExamples';
import {createStubSession, formatRequestLine, SAMPLE_VALUES} from '@dev/crm/stubSession';
import {CRM_SYSTEM_IDS, getCrmSystemInfo} from '@domain';

import {getConnector} from '.';
import {findContact, getCrmContactName} from '../engine';

const PHONE = '+14155550132';
const manualLines = readFileSync(
  path.join(__dirname, '../../../../docs/integrations.md'),
  'utf8',
).split('\n');

function decodeBasicCredentials(headerValue: string): string {
  return headerValue.replace(/(?<=^Basic ).+/, encoded =>
    Buffer.from(encoded, 'base64').toString(),
  );
}

describe.each(CRM_SYSTEM_IDS)('%s', system => {
  const {
    account,
    request,
    headers,
    json = {},
    responses,
    emptyResponse,
    url,
  } = LOOKUP_EXAMPLES[system];
  const {name, isFullFeatured = false, requiresSignIn = false} = getCrmSystemInfo(system);
  const connector = getConnector(system);
  const createSession = () =>
    createStubSession(
      system,
      (_request, index) => buildJsonResponse(responses[index] ?? responses.at(-1)),
      account,
    );

  it('sends the authenticated search request', async () => {
    const session = createSession();

    await findContact(session, PHONE, 'US');

    const firstRequest = session.requests[0]!;
    expect(formatRequestLine(firstRequest)).toBe(request);
    expect(mapValues(firstRequest.headers, decodeBasicCredentials)).toMatchObject(headers);
    expect(JSON.parse(firstRequest.body ?? '{}')).toMatchObject(json);
  });

  it('parses the contact and its link', async () => {
    const contact = await findContact(createSession(), PHONE, 'US');

    expect([contact?.id, getCrmContactName(contact!), contact?.url ?? null]).toEqual([
      '7',
      'Ana Ruiz',
      url,
    ]);
  });

  it('discards a result that has another number', async () => {
    expect(await findContact(createSession(), '+14155550199', 'US')).toBeUndefined();
  });

  it('parses an empty result', async () => {
    const session = createStubSession(system, () =>
      typeof emptyResponse === 'number'
        ? {status: emptyResponse, retryAfter: null, body: ''}
        : buildJsonResponse(emptyResponse),
    );

    expect(await findContact(session, PHONE, 'US')).toBeUndefined();
  });

  it('implements the capabilities that the catalog states', () => {
    const {loadActivity, listContacts, callLogger} = connector;

    expect(Boolean(loadActivity && listContacts && callLogger)).toBe(isFullFeatured);
    expect(Boolean(connector.configureApi(SAMPLE_VALUES).oauth?.authorizationUrl)).toBe(
      requiresSignIn,
    );
  });

  it('has a link only if it has a link source', () => {
    expect(connector.linkSource !== undefined).toBe(url !== null);
  });

  it('is listed in the manual with its sources', () => {
    const tableRow = manualLines.find(
      line => line.startsWith(`| ${name} `) && line.includes('https://'),
    );

    expect(tableRow?.match(/(?<=\(https:\/\/)[^)]+/g)).toEqual(
      compact([...connector.sources, connector.linkSource]),
    );
  });
});
