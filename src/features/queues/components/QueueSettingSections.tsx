import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {
  formatPhone,
  MAX_QUEUE_PRIORITY,
  MAX_QUEUE_WAIT_MS,
  SECOND_MS,
  type TargetDirectory,
} from '@domain';
import {FormTargetPicker} from '@features/routeTargets';
import {Card, Column, CountryFlag, ListGroup, Section, SwitchRow} from '@shared/components';
import {FormStepper, FormSwitchRow, useFormField} from '@shared/forms';
import {formatDurationUnits, formatPercent} from '@shared/utils';

import {FormDurationStepper} from './DurationStepper';
import type {QueueForm} from '../hooks/useQueueForm';

const MAX_WAIT_PRESET_SECONDS = [10, 20, 30, 45, 60, 90, 120, 180, 240, 300, 600, 900, 1200, 1800];
const SERVICE_LEVEL_PRESET_SECONDS = [5, 10, 15, 20, 25, 30, 45, 60, 90, 120, 180, 300, 600];
const SERVICE_LEVEL_TARGET_STEP = 0.05;

export function NumberSection({form}: {form: QueueForm}) {
  const {t} = useTranslation();
  const {value: numberIds, onChange} = useFormField(form.control, 'numberIds');
  return (
    <Section title={t('queues.editor.numbers')}>
      <ListGroup>
        {form.unassignedNumbers.map(({id, e164, country}) => (
          <SwitchRow
            key={id}
            leading={<CountryFlag country={country} />}
            title={formatPhone(e164)}
            value={numberIds.includes(id)}
            onChange={() => onChange(xor(numberIds, [id]))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function WaitingSection({form, directory}: {form: QueueForm; directory: TargetDirectory}) {
  const {t} = useTranslation();
  const {control, watch} = form;
  const hint = t(
    watch('callbackEnabled') ? 'queues.editor.callbackSummary' : 'queues.editor.overflowSummary',
    {
      wait: formatDurationUnits(watch('maxWaitSeconds')),
      limit: formatDurationUnits(MAX_QUEUE_WAIT_MS / SECOND_MS),
    },
  );
  return (
    <Section title={t('queues.editor.waiting')} hint={hint}>
      <ListGroup>
        <Column padding="lg">
          <FormStepper
            control={control}
            name="priority"
            label={t('queues.editor.priority')}
            hint={t('queues.editor.priorityHint')}
            min={1}
            max={MAX_QUEUE_PRIORITY}
          />
        </Column>
        <Column padding="lg">
          <FormDurationStepper
            control={control}
            name="maxWaitSeconds"
            label={t('queues.editor.maxWait')}
            presets={MAX_WAIT_PRESET_SECONDS}
          />
        </Column>
        <FormSwitchRow
          control={control}
          name="callbackEnabled"
          icon="phone-return-outline"
          tone="success"
          title={t('queues.editor.callback')}
        />
        <FormTargetPicker
          control={control}
          name="overflowTarget"
          label={t('queues.editor.overflow')}
          hint={t('queues.editor.overflowHint')}
          directory={directory}
          excludedId={form.queueId}
        />
      </ListGroup>
    </Section>
  );
}

export function ServiceLevelSection({form: {control, watch}}: {form: QueueForm}) {
  const {t} = useTranslation();
  const hint = t('queues.editor.serviceLevelSummary', {
    share: formatPercent(watch('serviceLevelTarget')),
    threshold: formatDurationUnits(watch('serviceLevelSeconds')),
  });
  return (
    <Section title={t('queues.editor.serviceLevel')} hint={hint}>
      <Card>
        <FormDurationStepper
          control={control}
          name="serviceLevelSeconds"
          label={t('queues.editor.serviceLevelThreshold')}
          presets={SERVICE_LEVEL_PRESET_SECONDS}
        />
        <FormStepper
          control={control}
          name="serviceLevelTarget"
          label={t('queues.editor.serviceLevelTarget')}
          min={SERVICE_LEVEL_TARGET_STEP}
          max={1}
          step={SERVICE_LEVEL_TARGET_STEP}
          formatValue={formatPercent}
        />
      </Card>
    </Section>
  );
}
