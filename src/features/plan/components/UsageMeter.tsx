import {useTranslation} from 'react-i18next';

import {Caption, Column, ProgressBar, Row, Text} from '@shared/components';
import type {Tone} from '@shared/theme';

const WARNING_RATIO = 0.8;

interface UsageMeterProps {
  label: string;
  usedCount: number;
  limit: number;
}

function getUsageTone(ratio: number): Tone {
  if (ratio >= 1) {
    return 'danger';
  }
  return ratio >= WARNING_RATIO ? 'warning' : 'primary';
}

export function UsageMeter({label, usedCount, limit}: UsageMeterProps) {
  const {t} = useTranslation();
  const ratio = limit > 0 ? usedCount / limit : 1;
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Caption isTabular>{t('plan.usedOfLimit', {usedCount, limit})}</Caption>
      </Row>
      <ProgressBar label={label} progress={ratio} tone={getUsageTone(ratio)} />
    </Column>
  );
}
