import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {
  ALWAYS_OPEN_HOURS,
  getDailyIntervals,
  setDailyIntervals,
  WEEKDAYS,
  type WeeklyInterval,
} from '@domain';
import {ListGroup, ListRow, Section, SegmentedControl, Text} from '@shared/components';
import {formatTimezone, formatWeekday} from '@shared/utils';

import {formatInterval, isAlwaysOpen} from '../formatBusinessHours';
import {DEFAULT_INTERVAL, WeekdaySheet} from './WeekdaySheet';

const DEFAULT_SCHEDULE = setDailyIntervals([], [1, 2, 3, 4, 5], [DEFAULT_INTERVAL]);

interface ScheduleSectionProps {
  value: WeeklyInterval[];
  onChange: (schedule: WeeklyInterval[]) => void;
}

export function ScheduleSection({value, onChange}: ScheduleSectionProps) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const [mode, setMode] = useState<'always' | 'weekly'>(isAlwaysOpen(value) ? 'always' : 'weekly');
  // Survives a switch to "always" and back.
  const [weeklySchedule, setWeeklySchedule] = useState(
    mode === 'always' ? DEFAULT_SCHEDULE : value,
  );
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  function changeMode(nextMode: typeof mode) {
    setMode(nextMode);
    onChange(nextMode === 'always' ? ALWAYS_OPEN_HOURS.intervals : weeklySchedule);
  }

  function changeSchedule(schedule: WeeklyInterval[]) {
    setWeeklySchedule(schedule);
    onChange(schedule);
  }

  function renderWeekday(weekday: number) {
    const times = getDailyIntervals(value, weekday).map(formatInterval).join('\n');
    return (
      <ListRow
        key={weekday}
        title={formatWeekday(weekday, 'long')}
        trailing={
          <Text isTabular align="right" color={times ? 'text' : 'textSecondary'}>
            {times || t('businessHours.closed')}
          </Text>
        }
        hasChevron
        onPress={() => setEditedWeekday(weekday)}
      />
    );
  }

  return (
    <Section title={t('businessHours.weeklyHours', {timezone: formatTimezone(timezone)})}>
      <SegmentedControl
        role="radio"
        label={t('businessHours.title')}
        options={[
          {value: 'always', label: t('businessHours.alwaysOpen')},
          {value: 'weekly', label: t('businessHours.setHours')},
        ]}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'weekly' && <ListGroup>{WEEKDAYS.map(renderWeekday)}</ListGroup>}
      {editedWeekday !== null && (
        <WeekdaySheet
          weekday={editedWeekday}
          schedule={value}
          onChange={changeSchedule}
          onClosed={() => setEditedWeekday(null)}
        />
      )}
    </Section>
  );
}
