import {useTranslation} from 'react-i18next';

import {usePlanAction} from '@core/paidFeatures';
import type {Campaign, CampaignCountName} from '@domain';
import {Banner} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatRelativeTime} from '@shared/utils';

import {SendWindowBanner} from './SendWindowBanner';

interface CampaignNoticesProps {
  campaign: Campaign;
  onPressCount: (countName: CampaignCountName) => void;
}

/** Explains why a campaign is not sending, and what its unconfirmed count means. */
export function CampaignNotices({campaign, onPressCount}: CampaignNoticesProps) {
  const {t} = useTranslation();
  const planAction = usePlanAction();
  const now = useNow();
  const {state, counts, stallReason, workerId, nextRunAt, expiresAt} = campaign;
  const isIdle = workerId === null && counts.queued === 0 && !stallReason;

  function describeNextRun(runAt: number): string {
    const key = runAt < expiresAt ? 'campaigns.notices.nextSend' : 'campaigns.notices.expiry';
    return t(key, {time: formatRelativeTime(runAt, now)});
  }

  return (
    <>
      {stallReason && (
        <Banner
          tone="warning"
          title={t(`campaigns.stalls.${stallReason}.title`)}
          message={t(`campaigns.stalls.${stallReason}.message`)}
          action={stallReason === 'carrierBusy' ? undefined : planAction}
        />
      )}
      {state === 'paused' && (
        <Banner tone="warning" icon="pause-circle-outline" message={describeNextRun(expiresAt)} />
      )}
      {state === 'sending' && counts.held > 0 && (
        <SendWindowBanner title={isIdle && nextRunAt ? describeNextRun(nextRunAt) : undefined} />
      )}
      {counts.unconfirmed > 0 && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          message={t('campaigns.notices.unconfirmed', {count: counts.unconfirmed})}
          action={{
            label: t('campaigns.notices.seeWho'),
            onPress: () => onPressCount('unconfirmed'),
          }}
        />
      )}
    </>
  );
}
