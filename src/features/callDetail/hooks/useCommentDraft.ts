import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SERVER_TIMESTAMP} from '@core/backend';
import {useAsyncAction, useDatabase} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {commentFieldsSchema} from '@domain';
import {useDiscardGuard, useToast} from '@shared/components';

interface CommentDraft {
  /** Kept across attempts, so that a retry after a timeout adds no second comment. */
  id: string;
  text: string;
  positionMs: number | null;
}

/** The draft keeps the position at which typing began, while playback continues. */
export function useCommentDraft(callId: string, playerPositionMs: number | null) {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {id: authorId, name: authorName} = useCurrentUser();
  const database = useDatabase();
  const [draft, setDraft] = useState<CommentDraft | null>(null);
  useDiscardGuard(Boolean(draft?.text.trim()));

  const {execute, isPending} = useAsyncAction(async (comment: CommentDraft) => {
    await database.setDocument('reviewComments', comment.id, {
      ...comment,
      ...commentFieldsSchema.parse(comment),
      callId,
      authorId,
      authorName,
      createdAt: SERVER_TIMESTAMP,
    });
    setDraft(current => (current === comment ? null : current));
    showSuccess(t('callDetail.comments.saved'));
  });

  function changeText(text: string) {
    const base = draft ?? {id: database.createDocumentId(), positionMs: playerPositionMs};
    setDraft(text === '' ? null : {...base, text});
  }

  return {
    text: draft?.text ?? '',
    positionMs: draft ? draft.positionMs : playerPositionMs,
    isSending: isPending,
    changeText,
    sendComment: () => draft && execute(draft),
  };
}
