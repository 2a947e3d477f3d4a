import {useTranslation} from 'react-i18next';

import {MAX_DAILY_INTERVAL_COUNT, MINUTE_MS, MINUTES_PER_DAY, type DailyInterval} from '@domain';
import {Caption, Column, DateTimeField, IconButton, LinkButton, Row} from '@shared/components';
import {bindInput} from '@shared/forms';
import {formatMinuteOfDay, getWallClock, parseMinuteOfDay} from '@shared/utils';

const INTERVAL_BOUNDS = ['startMinute', 'endMinute'] as const;
const NEW_INTERVAL_GAP_MINUTES = 60;
const NEW_INTERVAL_DURATION_MINUTES = 180;

interface IntervalFieldsProps {
  value: DailyInterval[];
  onChange: (intervals: DailyInterval[]) => void;
}

function IntervalFields({value: intervals, onChange}: IntervalFieldsProps) {
  const {t} = useTranslation();

  function appendInterval() {
    const startMinute = (intervals.at(-1)?.endMinute ?? 0) + NEW_INTERVAL_GAP_MINUTES;
    const endMinute = (startMinute + NEW_INTERVAL_DURATION_MINUTES) % MINUTES_PER_DAY;
    onChange([...intervals, {startMinute: startMinute % MINUTES_PER_DAY, endMinute}]);
  }

  function renderInterval(interval: DailyInterval, index: number) {
    const updateInterval = (change: Partial<DailyInterval>) =>
      onChange(intervals.map(other => (other === interval ? {...interval, ...change} : other)));
    return (
      <Column key={index} gap="xs">
        <Row gap="sm" align="flex-end">
          {INTERVAL_BOUNDS.map(bound => (
            <Column key={bound} flex={1}>
              <DateTimeField
                mode="time"
                label={t(`businessHours.${bound}`)}
                isLabelHidden={index > 0}
                value={getWallClock(interval[bound] * MINUTE_MS, 'utc', 'time')}
                onChange={time => updateInterval({[bound]: parseMinuteOfDay(time)})}
              />
            </Column>
          ))}
          {intervals.length > 1 && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('businessHours.removeInterval')}
              onPress={() => onChange(intervals.filter(other => other !== interval))}
            />
          )}
        </Row>
        {interval.endMinute <= interval.startMinute && (
          <Caption>
            {t('businessHours.overnight', {time: formatMinuteOfDay(interval.endMinute)})}
          </Caption>
        )}
      </Column>
    );
  }

  return (
    <Column>
      {intervals.map(renderInterval)}
      {intervals.length < MAX_DAILY_INTERVAL_COUNT && (
        <LinkButton
          icon="plus"
          label={t('businessHours.addInterval')}
          align="flex-start"
          onPress={appendInterval}
        />
      )}
    </Column>
  );
}

export const FormIntervalFields = bindInput(IntervalFields);
