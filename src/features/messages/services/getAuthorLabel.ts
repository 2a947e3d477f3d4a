import type {Message} from '@domain';
import {i18n} from '@shared/i18n';

/** Returns "You" or the author's first name, or null if no member wrote the message. */
export function getAuthorLabel(
  {authorId, authorName}: Pick<Message, 'authorId' | 'authorName'>,
  userId: string,
): string | null {
  return authorId === userId ? i18n.t('messages.thread.you') : (authorName?.split(' ')[0] ?? null);
}
