import {useTranslation} from 'react-i18next';

import {useCommand, useDocument, useSendCommand} from '@core/data';
import {useRecordingPlayer} from '@core/playback';
import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {type Voicemail} from '@domain';
import {
  CallingBlockBanner,
  useStartCall,
  useUsableCallerId,
  ViewContactButton,
} from '@features/call';
import {
  Avatar,
  Banner,
  Button,
  ButtonRow,
  Card,
  ErrorBanner,
  PlayerControls,
  PlayerSkeleton,
  QueryView,
  Sheet,
  Text,
  useToast,
} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, joinDetails} from '@shared/utils';

import {formatCallerName, formatVoicemailSource} from '../services/formatVoicemail';

function VoicemailPlayer({voicemail: {id, recording}}: {voicemail: Voicemail}) {
  const sendCommand = useSendCommand();
  const {controls, error} = useRecordingPlayer(recording, () =>
    sendCommand('getVoicemailUrl', {voicemailId: id}),
  );
  return (
    <>
      <PlayerControls {...controls} />
      <ErrorBanner error={error} onRetry={controls.onTogglePlay} />
    </>
  );
}

function VoicemailDetails({voicemail}: {voicemail: Voicemail}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const {recording, transcriptText, handledBy, contactPhone} = voicemail;
  return (
    <>
      <VoicemailPlayer key={recording.id} voicemail={voicemail} />
      <Card variant="inset" gap="xs">
        <Text variant="label" color="textSecondary">
          {t('voicemail.transcript')}
        </Text>
        <Text selectable color={transcriptText ? 'text' : 'textSecondary'}>
          {transcriptText ?? t('voicemail.noTranscript')}
        </Text>
      </Card>
      {handledBy && (
        <Banner
          tone="success"
          title={t('voicemail.handledBy', {name: handledBy.name})}
          message={formatDayAndTime(handledBy.at, timezone, now)}
        />
      )}
      {contactPhone ? <CallingBlockBanner /> : <Banner message={t('voicemail.withheld')} />}
    </>
  );
}

function VoicemailActions({voicemail, onDone}: {voicemail: Voicemail; onDone: () => void}) {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {placeCall, isPending, isBlocked} = useStartCall();
  const setHandled = useCommand('setVoicemailHandled');
  const {id: voicemailId, isHandled, contactPhone, numberId} = voicemail;
  const callerIdNumberId = useUsableCallerId(numberId);

  async function toggleHandled() {
    if ((await setHandled.execute({voicemailId, isHandled: !isHandled})).isSuccess) {
      onDone();
      showSuccess(t(isHandled ? 'voicemail.markedNew' : 'voicemail.markedHandled'));
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t(isHandled ? 'voicemail.markNew' : 'voicemail.markHandled')}
        isLoading={setHandled.isPending}
        onPress={toggleHandled}
      />
      {contactPhone !== null && (
        <Button
          icon="phone"
          label={t('voicemail.callBack')}
          isLoading={isPending}
          isDisabled={isBlocked}
          onPress={() => placeCall(contactPhone, callerIdNumberId)}
        />
      )}
    </ButtonRow>
  );
}

interface VoicemailSheetProps {
  /** The sheet is open while this is set. */
  voicemailId: string | undefined;
  onClose: () => void;
}

export function VoicemailSheet({voicemailId, onClose}: VoicemailSheetProps) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const {userId} = useSession();
  const now = useNow();
  const query = useDocument('voicemails', voicemailId);
  const {data: voicemail} = query;
  const loadedProps = voicemail && {
    leading: <Avatar name={voicemail.contactName} />,
    title: formatCallerName(voicemail),
    subtitle: joinDetails(
      formatDayAndTime(voicemail.receivedAt, timezone, now),
      formatVoicemailSource(voicemail, userId),
    ),
    trailing: <ViewContactButton contactId={voicemail.contactId} />,
    footer: <VoicemailActions voicemail={voicemail} onDone={onClose} />,
  };
  return (
    <Sheet
      isOpen={voicemailId !== undefined}
      onClose={onClose}
      title={t('voicemail.title')}
      {...loadedProps}>
      <QueryView query={query} skeleton={<PlayerSkeleton />} isCompact>
        {data => <VoicemailDetails voicemail={data} />}
      </QueryView>
    </Sheet>
  );
}
