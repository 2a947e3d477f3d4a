import {useTranslation} from 'react-i18next';

import {MAX_CAMPAIGN_EXPIRY_HOURS, MINUTE_MS} from '@domain';
import {Chip, ChipRow, DateTimeField, TimezonePicker} from '@shared/components';
import {FormOptionPicker, useFormField} from '@shared/forms';
import {useGetNow} from '@shared/hooks';
import {getWallClock} from '@shared/utils';

import {SendWindowBanner} from './SendWindowBanner';
import type {CampaignControl} from '../services/campaignForm';
import {getTomorrowTime} from '../services/getTomorrowTime';

const SOON_PRESET_MINUTES = 10;
const TOMORROW_PRESET_TIME = '10:00';
const EXPIRY_HOUR_OPTIONS = [1, 2, 3, 4, 6, 8, 12, MAX_CAMPAIGN_EXPIRY_HOURS];

export interface ScheduleFieldsProps {
  control: CampaignControl;
  /** Called after the start time or its time zone has changed. */
  onChange: () => void;
}

export function ScheduleFields({control, onChange}: ScheduleFieldsProps) {
  const {t} = useTranslation();
  const getNow = useGetNow();
  const localTime = useFormField(control, 'localTime');
  const timezone = useFormField(control, 'timezone');
  const getLocalTime = (delayMs: number, mode: 'date' | 'datetime') =>
    getWallClock(getNow() + delayMs, timezone.value, mode);

  function changeLocalTime(value: string) {
    localTime.onChange(value);
    onChange();
  }

  function changeTimezone(value: string) {
    timezone.onChange(value);
    if (localTime.value) {
      onChange();
    }
  }

  return (
    <>
      <DateTimeField
        {...localTime}
        mode="datetime"
        label={t('campaigns.schedule.start')}
        timezone={timezone.value}
        minDate={getLocalTime(0, 'date')}
        onChange={changeLocalTime}
      />
      <ChipRow>
        <Chip
          label={t('campaigns.schedule.soon', {minutes: SOON_PRESET_MINUTES})}
          onPress={() => changeLocalTime(getLocalTime(SOON_PRESET_MINUTES * MINUTE_MS, 'datetime'))}
        />
        <Chip
          label={t('formats.dayAndTime', {day: t('formats.tomorrow'), time: TOMORROW_PRESET_TIME})}
          onPress={() =>
            changeLocalTime(getTomorrowTime(TOMORROW_PRESET_TIME, timezone.value, getNow()))
          }
        />
      </ChipRow>
      <TimezonePicker
        {...timezone}
        label={t('campaigns.schedule.timezone')}
        onChange={changeTimezone}
      />
      <FormOptionPicker
        control={control}
        name="expiryHours"
        label={t('campaigns.schedule.expiry')}
        options={EXPIRY_HOUR_OPTIONS.map(count => ({
          value: count,
          label: t('campaigns.schedule.expiryOption', {count}),
        }))}
      />
      <SendWindowBanner />
    </>
  );
}
