import {useTranslation} from 'react-i18next';

import {Button, ListRow, Sheet} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {formatTimezone, formatWallClock} from '@shared/utils';

import {FieldSubtitle} from './FieldSubtitle';
import {ScheduleFields, type ScheduleFieldsProps} from './ScheduleFields';

export function ScheduleRow({control, onChange}: ScheduleFieldsProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {value: localTime, error} = useFormField(control, 'localTime');
  const {value: timezone} = useFormField(control, 'timezone');
  const title = localTime
    ? t('formats.dayAndTime', {
        day: formatWallClock(localTime, 'date'),
        time: formatWallClock(localTime, 'time'),
      })
    : t('campaigns.schedule.choose');
  const rowError = error && !localTime ? t('campaigns.schedule.missing') : error;
  return (
    <>
      <ListRow
        icon="calendar-clock"
        tone="accent"
        title={title}
        subtitle={<FieldSubtitle text={formatTimezone(timezone)} error={rowError} />}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('campaigns.schedule.title')}
        footer={<Button label={t('common.continue')} onPress={sheet.close} />}>
        <ScheduleFields control={control} onChange={onChange} />
      </Sheet>
    </>
  );
}
