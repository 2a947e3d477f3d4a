import {useTranslation} from 'react-i18next';

import type {QueryResult} from '@core/data';
import {usePlan, useWorkspace} from '@core/workspace';
import {TRIAL_PLAN} from '@domain';
import {Caption, Card, Column, IconTile, Row, Text} from '@shared/components';
import {formatTimezone} from '@shared/utils';

import {UsageMeter, UsageMeterSkeleton} from './UsageMeter';
import type {PlanUsage} from '../services/planUsage';

const LIMIT_NAMES = ['seatCount', 'numberCount', 'dailyCallCount', 'dailyMessageCount'] as const;

/** Names the plan even while usage is loading or has failed to load. */
export function CurrentPlanCard({
  usage: {data: usage, isLoading},
}: {
  usage: QueryResult<PlanUsage>;
}) {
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
      {isLoading && LIMIT_NAMES.map(limitName => <UsageMeterSkeleton key={limitName} />)}
      {usage &&
        LIMIT_NAMES.map(limitName => (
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
