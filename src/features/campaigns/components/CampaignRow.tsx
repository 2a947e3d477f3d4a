import {useTranslation} from 'react-i18next';

import type {CampaignDocument, CampaignState} from '@domain';
import {useSmsSenders} from '@features/messages';
import {Badge, ListRow, type IconName} from '@shared/components';
import {useIsSmallScreen, useNow} from '@shared/hooks';
import type {Tone} from '@shared/theme';

import {describeCampaign} from '../services/describeCampaign';

const STATE_STYLES: Record<CampaignState, {icon: IconName; tone: Tone}> = {
  draft: {icon: 'pencil-outline', tone: 'neutral'},
  scheduled: {icon: 'calendar-clock', tone: 'accent'},
  sending: {icon: 'send-outline', tone: 'primary'},
  paused: {icon: 'pause', tone: 'warning'},
  done: {icon: 'check-all', tone: 'success'},
  cancelled: {icon: 'close', tone: 'neutral'},
};

export function CampaignRow({
  campaign,
  onPress,
}: {
  campaign: CampaignDocument;
  onPress?: () => void;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const sender = useSmsSenders().data?.find(({id}) => id === campaign.senderNumberId);
  const {icon, tone} = STATE_STYLES[campaign.state];
  return (
    <ListRow
      icon={useIsSmallScreen() ? undefined : icon}
      tone={tone}
      title={campaign.name || t('campaigns.untitled')}
      subtitle={describeCampaign(campaign, now, sender?.messagesPerSecond)}
      trailing={<Badge tone={tone} label={t(`campaigns.states.${campaign.state}`)} />}
      onPress={onPress}
    />
  );
}
