import {sortBy, uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {holidaySchema, type Holiday} from '@domain';
import {Banner, IconButton, ListGroup, ListRow, Section} from '@shared/components';
import {FormDateTimeField, FormSheet, FormTextField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {formatWallClock} from '@shared/utils';

interface HolidaySectionProps {
  value: Holiday[];
  onChange: (holidays: Holiday[]) => void;
  error?: string;
  /** yyyy-MM-dd */
  minDate: string;
}

export function HolidaySection({value: holidays, onChange, error, minDate}: HolidaySectionProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  function addHoliday(holiday: Holiday) {
    const uniqueHolidays = uniqBy([holiday, ...holidays], ({date}) => date);
    onChange(sortBy(uniqueHolidays, ['date']));
  }

  return (
    <Section title={t('businessHours.holidays')}>
      {error ? <Banner tone="danger" message={error} /> : null}
      <ListGroup>
        {holidays.map(holiday => (
          <ListRow
            key={holiday.date}
            icon="calendar-remove-outline"
            tone="accent"
            title={holiday.name}
            subtitle={formatWallClock(holiday.date, 'dateWithYear')}
            action={
              <IconButton
                icon="close"
                color="textSecondary"
                size={24}
                label={t('common.inputs.removeItem', {label: holiday.name})}
                onPress={() => onChange(holidays.filter(other => other !== holiday))}
              />
            }
          />
        ))}
        <ListRow
          icon="plus"
          title={t('businessHours.addHoliday')}
          hasChevron={false}
          onPress={sheet.open}
        />
      </ListGroup>
      {sheet.isOpen && (
        <FormSheet
          title={t('businessHours.addHoliday')}
          subtitle={t('businessHours.holidayHint')}
          schema={holidaySchema}
          defaultValues={{name: '', date: ''}}
          submitLabel={t('common.add')}
          onSubmit={addHoliday}
          onClosed={sheet.close}>
          {({control}) => (
            <>
              <FormTextField
                control={control}
                name="name"
                type="name"
                label={t('businessHours.holidayName')}
                placeholder={t('businessHours.holidayPlaceholder')}
              />
              <FormDateTimeField
                control={control}
                name="date"
                mode="date"
                label={t('businessHours.holidayDate')}
                minDate={minDate}
              />
            </>
          )}
        </FormSheet>
      )}
    </Section>
  );
}
