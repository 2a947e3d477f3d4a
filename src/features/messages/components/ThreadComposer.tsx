import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useDatabase} from '@core/data';
import {useSession} from '@core/session';
import {useAppDispatch} from '@core/store';
import {useWorkspaceSettings} from '@core/workspace';
import {countSmsSegments, getMessageLengthError, selectThreadSender} from '@domain';
import {Composer, ErrorBanner} from '@shared/components';
import {useGetNow} from '@shared/hooks';

import {EncodingHint} from './EncodingHint';
import {SegmentCounter} from './SegmentCounter';
import {SenderControl} from './SenderControl';
import {useMessageDraft} from '../hooks/useMessageDraft';
import {useSmsSenders} from '../hooks/useSmsSenders';
import {addOutboxEntry} from '../services/outbox';

export interface ThreadComposerProps {
  phone: string;
  /** The workspace's number in the thread's last message. */
  lastNumberId: string | null;
}

export function ThreadComposer({phone, lastNumberId}: ThreadComposerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const database = useDatabase();
  const getNow = useGetNow();
  const {workspaceId} = useSession();
  const {defaultNumberId} = useWorkspaceSettings();
  const senders = useSmsSenders().data ?? [];
  const [body, setBody] = useMessageDraft(phone);
  const [chosenNumberId, setChosenNumberId] = useState<string | null>(null);
  const sender = selectThreadSender(
    senders,
    phone,
    chosenNumberId ?? lastNumberId,
    defaultNumberId,
  );
  const segments = useMemo(() => countSmsSegments(body), [body]);
  const lengthError = getMessageLengthError(body);

  const queueMessage = useAsyncAction(async () => {
    await dispatch(
      addOutboxEntry({
        messageId: database.createDocumentId(),
        workspaceId,
        phone,
        numberId: sender?.id ?? null,
        body: body.trim(),
        createdAt: getNow(),
      }),
    );
    setBody('');
  });

  return (
    <>
      {lengthError ? (
        <ErrorBanner error={lengthError} />
      ) : (
        segments.segmentCount > 1 && (
          <EncodingHint body={body} segments={segments} onChangeBody={setBody} />
        )
      )}
      <Composer
        placeholder={t('messages.composer.placeholder')}
        value={body}
        onChangeText={setBody}
        onSend={() => queueMessage.execute()}
        isSendDisabled={lengthError !== null}>
        <SenderControl
          sender={sender}
          canChange={senders.length > 1}
          onChange={setChosenNumberId}
        />
        <SegmentCounter segments={segments} />
      </Composer>
    </>
  );
}
