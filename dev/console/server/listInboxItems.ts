import {sortBy} from 'es-toolkit';

import {formatPhone} from '@domain';

import {DEV_SIGN_IN_SENDER} from '../../functions/devSignInConfig';
import {FakeMailer, type SentMail} from '../../mail/FakeMailer';
import type {StackContext} from '../../stack/DevService';

const MAX_ITEM_COUNT = 10;

/** Returns the latest mail and SMS sign-in codes, newest first. */
export async function listInboxItems({dependencies, carrier}: StackContext): Promise<SentMail[]> {
  const [mails, messages] = await Promise.all([
    new FakeMailer(dependencies.firestore).listMail(),
    carrier.listMessages({phone: DEV_SIGN_IN_SENDER, limit: MAX_ITEM_COUNT}),
  ]);
  const messageItems = messages.map(({to, body, at}) => ({
    id: `${to}-${at}`,
    to: formatPhone(to),
    subject: 'Text message',
    text: body,
    sentAt: at,
  }));
  return sortBy([...mails, ...messageItems], ['sentAt'])
    .reverse()
    .slice(0, MAX_ITEM_COUNT);
}
