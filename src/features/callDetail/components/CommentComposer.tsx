import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@core/data';
import {MAX_COMMENT_LENGTH} from '@domain';
import {Caption, Composer} from '@shared/components';
import {formatCount, joinDetails} from '@shared/utils';

import {useCommentDraft} from '../hooks/useCommentDraft';
import {formatPosition} from '../services/buildTranscriptLines';

export function CommentComposer({callId, positionMs}: {callId: string; positionMs: number | null}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const draft = useCommentDraft(callId, positionMs);
  const time = draft.positionMs !== null && formatPosition(draft.positionMs);
  const isTooLong = draft.text.length > MAX_COMMENT_LENGTH;
  return (
    <Composer
      placeholder={
        time ? t('callDetail.comments.placeholderAt', {time}) : t('callDetail.comments.placeholder')
      }
      value={draft.text}
      onChangeText={draft.changeText}
      onSend={draft.sendComment}
      isSending={draft.isSending}
      isSendDisabled={isTooLong || !isOnline}>
      {draft.text !== '' && (
        <>
          <Caption>
            {joinDetails(
              time && t('callDetail.comments.at', {time}),
              t('callDetail.comments.audience'),
            )}
          </Caption>
          <Caption isTabular color={isTooLong ? 'danger' : 'textSecondary'}>
            {formatCount(draft.text.length)} / {formatCount(MAX_COMMENT_LENGTH)}
          </Caption>
        </>
      )}
    </Composer>
  );
}
