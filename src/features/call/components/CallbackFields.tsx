import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {DAY_MS, HOUR_MS, type Call} from '@domain';
import {Column, DateTimeField, ListGroup, SwitchRow} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useNow} from '@shared/hooks';
import {
  formatTimeOfDay,
  getDeviceTimezone,
  getTimezoneCity,
  getWallClock,
  parseWallClock,
} from '@shared/utils';

import {getCustomerTimezone} from '../getCustomerTimezone';
import type {WrapUpControl} from '../hooks/useWrapUpForm';

/** Returns "11:00 for Lena in Berlin", or undefined if the customer's time zone is unknown. */
function useCustomerTime(call: Call, callbackTime: string | null): string | undefined {
  const {t} = useTranslation();
  const {data: contact} = useDocument('contacts', call.contactId);
  const timezone = getCustomerTimezone(call.customerPhone, contact);
  if (!timezone || !callbackTime) {
    return undefined;
  }
  return t('call.wrapUp.customerTime', {
    time: formatTimeOfDay(parseWallClock(callbackTime, getDeviceTimezone()), timezone),
    name: contact?.firstName || t('call.wrapUp.customer'),
    city: getTimezoneCity(timezone),
  });
}

interface CallbackFieldsProps {
  call: Call;
  control: WrapUpControl;
  /** Called when the time field appears or changes size. */
  onTimeFieldLayout: () => void;
}

export function CallbackFields({call, control, onTimeFieldLayout}: CallbackFieldsProps) {
  const {t} = useTranslation();
  const now = useNow();
  const field = useFormField(control, 'callbackTime');
  const customerTime = useCustomerTime(call, field.value);

  function toggleCallback(isEnabled: boolean) {
    const defaultTime = now - (now % HOUR_MS) + DAY_MS;
    field.onChange(isEnabled ? getWallClock(defaultTime, getDeviceTimezone(), 'datetime') : null);
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="phone-clock"
        title={t('call.wrapUp.scheduleCallback')}
        value={field.value !== null}
        onChange={toggleCallback}
      />
      {field.value !== null && (
        <Column padding="lg" onLayout={onTimeFieldLayout}>
          <DateTimeField
            {...field}
            mode="datetime"
            isLabelHidden
            label={t('call.wrapUp.callbackTime')}
            hint={customerTime}
            minDate={getWallClock(now, getDeviceTimezone(), 'date')}
          />
        </Column>
      )}
    </ListGroup>
  );
}
