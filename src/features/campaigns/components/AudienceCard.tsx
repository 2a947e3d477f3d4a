import {useTranslation} from 'react-i18next';

import {Button, Card, Chip, ChipRow, Sheet} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';

import {AudienceCount} from './AudienceCount';
import {AudienceFields} from './AudienceFields';
import {useAudienceLabels} from '../hooks/useAudienceLabels';
import type {CampaignPreviewState} from '../hooks/useCampaignPreview';
import type {CampaignControl} from '../services/campaignForm';

interface AudienceCardProps {
  control: CampaignControl;
  preview: CampaignPreviewState;
}

export function AudienceCard({control, preview}: AudienceCardProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {value, onChange} = useFormField(control, 'audienceFilter');
  const labels = useAudienceLabels(value);
  return (
    <Card
      title={t('campaigns.audience.title')}
      action={{
        label: t('common.edit'),
        'aria-label': t('campaigns.audience.edit'),
        onPress: sheet.open,
      }}>
      <ChipRow>
        {labels.map(label => (
          <Chip key={label} label={label} isSelected onPress={sheet.open} />
        ))}
      </ChipRow>
      <AudienceCount preview={preview} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('campaigns.audience.title')}
        subtitle={t('campaigns.audience.hint')}
        footer={
          <>
            <AudienceCount preview={preview} />
            <Button label={t('common.continue')} onPress={sheet.close} />
          </>
        }>
        <AudienceFields filter={value} onChange={onChange} />
      </Sheet>
    </Card>
  );
}
