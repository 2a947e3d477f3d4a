import {useTranslation} from 'react-i18next';

import {usePlan, useWorkspace} from '@core/workspace';
import {TRIAL_PLAN} from '@domain';
import {Caption, Card, Column, IconTile, Row, Text} from '@shared/components';
import {formatTimezone} from '@shared/utils';

import {UsageMeter} from './UsageMeter';
import type {PlanUsage} from '../services/planUsage';

const LIMIT_NAMES = ['seatCount', 'numberCount', 'dailyCallCount', 'dailyMessageCount'] as const;

export function CurrentPlanCard({usage}: {usage: PlanUsage}) {
  const {t} = useTranslation();
  const {id, name, limits} = usePlan();
  const timezone = formatTimezone(useWorkspace().timezone);
  return (
    <Card gap="lg">
      <Row>
        <IconTile icon="star-four-points" size={48} isFilled />
        <Column flex={1} gap="xxs">
          <Text role="heading" variant="figure">
            {t('plan.currentTitle', {name})}
          </Text>
          <Caption>
            {id === TRIAL_PLAN.id ? t('plan.trialSubtitle') : t('plan.paidSubtitle', {timezone})}
          </Caption>
        </Column>
      </Row>
      {LIMIT_NAMES.map(limitName => (
        <UsageMeter
          key={limitName}
          label={t(`plan.usage.${limitName}`)}
          usedCount={usage[limitName]}
          limit={limits[limitName]}
        />
      ))}
    </Card>
  );
}
