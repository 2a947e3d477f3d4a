import {useTranslation} from 'react-i18next';

import {
  CALLING_WINDOW,
  DIALER_MODES,
  LEAD_RETRY_DELAYS_MINUTES,
  MAX_ABANDON_RATE,
  MAX_DIAL_RATIO,
  MAX_LEAD_ATTEMPT_COUNT,
  MIN_DIAL_RATIO,
  MINUTE_MS,
  SECOND_MS,
} from '@domain';
import {Card, ListGroup, OptionRow, Section} from '@shared/components';
import {FormSelect, FormStepper, useFormField} from '@shared/forms';
import {formatDurationUnits, formatMinuteOfDay, formatPercent} from '@shared/utils';

import type {SessionForm} from '../hooks/useSessionForm';
import {MODE_STYLES} from '../services/dialerStyles';

const DIAL_RATIO_STEP = 0.5;

export function SessionSettingFields({control}: Pick<SessionForm, 'control'>) {
  const {t} = useTranslation();
  const modeField = useFormField(control, 'mode');
  const hoursHint = t('dialer.sessionEditor.hoursHint', {
    start: formatMinuteOfDay(CALLING_WINDOW.startMinute),
    end: formatMinuteOfDay(CALLING_WINDOW.endMinute),
  });
  return (
    <>
      <Section title={t('dialer.sessionEditor.mode')}>
        <ListGroup>
          {DIALER_MODES.map(mode => (
            <OptionRow
              key={mode}
              option={{
                ...MODE_STYLES[mode],
                label: t(`dialer.modes.${mode}`),
                description: t(`dialer.sessionEditor.modeHints.${mode}`),
              }}
              isSelected={mode === modeField.value}
              onPress={() => modeField.onChange(mode)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('dialer.sessionEditor.pace')} hint={hoursHint}>
        <Card>
          {modeField.value === 'auto' && (
            <FormStepper
              control={control}
              name="dialRatio"
              label={t('dialer.sessionEditor.dialRatio')}
              hint={t('dialer.sessionEditor.dialRatioHint', {
                limit: formatPercent(MAX_ABANDON_RATE, 1),
              })}
              min={MIN_DIAL_RATIO}
              max={MAX_DIAL_RATIO}
              step={DIAL_RATIO_STEP}
              formatValue={ratio => t('dialer.ratio', {ratio})}
            />
          )}
          <FormStepper
            control={control}
            name="maxAttempts"
            label={t('dialer.sessionEditor.maxAttempts')}
            min={1}
            max={MAX_LEAD_ATTEMPT_COUNT}
          />
          <FormSelect
            control={control}
            name="retryDelayMinutes"
            label={t('dialer.sessionEditor.retryDelay')}
            options={LEAD_RETRY_DELAYS_MINUTES.map(minutes => ({
              value: minutes,
              label: formatDurationUnits((minutes * MINUTE_MS) / SECOND_MS),
            }))}
          />
        </Card>
      </Section>
    </>
  );
}
