import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {Campaign} from '@domain';
import {Button, ButtonRow, useConfirm} from '@shared/components';

/** An admin's actions on a scheduled, sending or paused campaign. */
export function CampaignControls({campaign: {id: campaignId, state}}: {campaign: Campaign}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const cancelCampaign = useCommand('cancelCampaign');
  const pauseCampaign = useCommand('pauseCampaign');
  const resumeCampaign = useCommand('resumeCampaign');

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('campaigns.detail.cancelTitle'),
      message: t('campaigns.detail.cancelMessage'),
      confirmLabel: t('campaigns.detail.cancel'),
      cancelLabel: t('campaigns.detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelCampaign.execute({campaignId});
    }
  }

  if (state === 'sending') {
    return (
      <Button
        label={t('campaigns.detail.pause')}
        icon="pause"
        variant="outline"
        isLoading={pauseCampaign.isPending}
        onPress={() => pauseCampaign.execute({campaignId})}
      />
    );
  }
  if (state === 'paused') {
    return (
      <Button
        label={t('campaigns.detail.resume')}
        icon="play"
        isLoading={resumeCampaign.isPending}
        onPress={() => resumeCampaign.execute({campaignId})}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t('campaigns.detail.cancelSend')}
        variant="dangerOutline"
        isLoading={cancelCampaign.isPending}
        onPress={confirmCancellation}
      />
      <Button
        label={t('common.edit')}
        onPress={() => navigation.navigate('CampaignEditor', {campaignId})}
      />
    </ButtonRow>
  );
}
