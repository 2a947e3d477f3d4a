import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {Call} from '@domain';
import {getCustomerName} from '@features/call';
import {Avatar, ElapsedTime, EmptyView, QueryView, Sheet} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {getFirstName} from '@shared/utils';

import {LiveCallSkeleton} from './LiveCallSkeleton';
import {LiveTranscriptCard} from './LiveTranscriptCard';
import {ModeCards} from './ModeCards';
import {MonitorControls} from './MonitorControls';
import {OpenAlertBanner} from './OpenAlertBanner';
import {useMonitorSession} from '../hooks/useMonitorSession';
import {getTalkStart} from '../services/monitorLabels';

function CallSubtitle({call}: {call: Call}) {
  const {t} = useTranslation();
  const source = call.queueName ?? t(`call.directions.${call.direction}`);
  if (call.endedAt !== null) {
    return source;
  }
  return (
    <>
      {source} · <ElapsedTime since={getTalkStart(call)} />
    </>
  );
}

function EndedCallView({callId, onClose}: {callId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function reviewCall() {
    onClose();
    navigation.navigate('CallDetail', {callId});
  }

  return (
    <EmptyView
      illustration="calls"
      title={t('monitor.ended.title')}
      message={t('monitor.ended.message')}
      action={{label: t('alerts.review'), onPress: reviewCall}}
      isCompact
    />
  );
}

interface LiveCallSheetProps {
  /** The sheet is open while this is set. */
  callId: string | undefined;
  /** Closing the sheet does not leave the call. */
  onClose: () => void;
}

export function LiveCallSheet({callId, onClose}: LiveCallSheetProps) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const session = useMonitorSession();
  const query = useDocument('calls', callId);
  const loadedProps = query.data && {
    leading: !isSmallScreen && <Avatar name={query.data.agentName} />,
    title: t('alerts.parties', {
      agentName: getFirstName(query.data.agentName),
      customerName: getCustomerName(query.data),
    }),
    subtitle: <CallSubtitle call={query.data} />,
    footer: session?.call.id === query.data.id && <MonitorControls session={session} />,
  };

  return (
    <Sheet
      isOpen={callId !== undefined}
      onClose={onClose}
      title={t('monitor.sheetTitle')}
      {...loadedProps}>
      <QueryView query={query} skeleton={<LiveCallSkeleton />} isCompact>
        {call => (
          <>
            <OpenAlertBanner callId={call.id} />
            {call.endedAt === null ? (
              <>
                <LiveTranscriptCard call={call} />
                <ModeCards call={call} session={session} />
              </>
            ) : (
              <EndedCallView callId={call.id} onClose={onClose} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
