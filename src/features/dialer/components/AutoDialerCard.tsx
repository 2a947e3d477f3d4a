import {useTranslation} from 'react-i18next';

import type {DialerAgent, DialerStatus} from '@domain';
import {AudioRouteControl, useAudioControls} from '@features/call';
import {Caption, Card, Column, IconTile, Row, Text} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';

const STAGE_STYLES = {
  connecting: {icon: 'headset', tone: 'neutral'},
  dialing: {icon: 'phone-outgoing', tone: 'success'},
  waiting: {icon: 'headset', tone: 'primary'},
  draining: {icon: 'pause', tone: 'warning'},
} as const;

function getStage({state, leg}: DialerAgent, {inFlightCount}: DialerStatus) {
  if (state !== 'active') {
    return 'draining';
  }
  if (!leg?.isConnected) {
    return 'connecting';
  }
  return inFlightCount > 0 ? 'dialing' : 'waiting';
}

/** What an auto-mode agent sees between calls. */
export function AutoDialerCard({agent, status}: {agent: DialerAgent; status: DialerStatus}) {
  const {t} = useTranslation();
  const {isConnected} = useAudioControls();
  const iconSize = useIsSmallScreen() ? 52 : 72;
  const stage = getStage(agent, status);
  return (
    <>
      <Card padding="xl">
        <Column accessible role="status" aria-live="polite" align="center" gap="sm">
          <IconTile {...STAGE_STYLES[stage]} size={iconSize} isRound />
          <Text variant="header" align="center">
            {t(`dialer.auto.${stage}.title`, {count: status.inFlightCount})}
          </Text>
          <Caption align="center">{t(`dialer.auto.${stage}.message`)}</Caption>
        </Column>
      </Card>
      {isConnected && (
        <Row justify="center">
          <AudioRouteControl />
        </Row>
      )}
    </>
  );
}
