import type {Message} from '@domain';
import {i18n} from '@shared/i18n';
import {getFirstName} from '@shared/utils';

/** Returns "You" or the author's first name, or "" if no member wrote the message. */
export function getAuthorLabel(
  {authorId, authorName}: Pick<Message, 'authorId' | 'authorName'>,
  userId: string,
): string {
  return authorId === userId ? i18n.t('messages.thread.you') : getFirstName(authorName);
}
