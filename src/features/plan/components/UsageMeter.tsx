import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';

import {Caption, Column, ProgressBar, Row, Skeleton, Text} from '@shared/components';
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

export function UsageMeterSkeleton() {
  return (
    <Skeleton height={34}>
      <Rect y={3} width="35%" height={12} rx={6} />
      <Rect x="82%" y={3} width="18%" height={12} rx={6} />
      <Rect y={26} width="100%" height={8} rx={4} />
    </Skeleton>
  );
}
