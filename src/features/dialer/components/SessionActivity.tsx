import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/workspace';
import type {DialerAgent, DialerSession, DialerStatus} from '@domain';
import {PermissionBanner} from '@features/presence';
import {Banner, ListGroup, ListRow} from '@shared/components';

import {AutoDialerCard} from './AutoDialerCard';
import {LeadPreview} from './LeadPreview';
import {NoNumberBanner, SlowdownBanner, WaitBanner} from './PacingBanners';
import {MODE_STYLES} from '../services/dialerStyles';

interface SessionActivityProps {
  session: DialerSession;
  status: DialerStatus;
  /** Null unless the user is in this session. */
  agent: DialerAgent | null;
}

/** What the session is doing, and the user's own part in it. */
export function SessionActivity({session, status, agent}: SessionActivityProps) {
  const {t} = useTranslation();
  const {activeCallId} = useCurrentUser();
  const {mode, counters, leadCount} = session;
  const autoDialerCard = agent?.mode === 'auto' && activeCallId === null && (
    <AutoDialerCard agent={agent} status={status} />
  );
  if (session.state === 'finished') {
    return (
      <>
        <Banner
          tone="success"
          title={t('dialer.session.finishedTitle')}
          message={t('dialer.session.finishedMessage', {...counters, total: leadCount})}
        />
        {autoDialerCard}
      </>
    );
  }
  return (
    <>
      <PermissionBanner name="microphone" />
      <NoNumberBanner />
      <SlowdownBanner session={session} />
      {agent?.mode === 'preview' ? <LeadPreview status={status} /> : <WaitBanner status={status} />}
      {autoDialerCard}
      {!agent && (
        <ListGroup>
          <ListRow
            {...MODE_STYLES[mode]}
            title={t(`dialer.session.intro.${mode}.title`)}
            subtitle={t(`dialer.session.intro.${mode}.message`)}
          />
        </ListGroup>
      )}
    </>
  );
}
