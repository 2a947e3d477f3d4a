import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {ALWAYS_OPEN_HOURS, type PhoneNumber} from '@domain';
import {SwitchRow, type SwitchRowProps} from '@shared/components';

export function ClosedNowSwitch(props: Pick<SwitchRowProps, 'value' | 'onChange' | 'isDisabled'>) {
  const {t} = useTranslation();
  return (
    <SwitchRow
      {...props}
      icon="door-closed-lock"
      tone="danger"
      title={t('businessHours.closedNow')}
      subtitle={t('businessHours.closedNowHint')}
    />
  );
}

/** Closes or reopens the number at once. */
export function ClosedNowRow({number}: {number: PhoneNumber}) {
  const {execute, isPending} = useCommand('setBusinessHours');
  const hours = number.businessHours ?? ALWAYS_OPEN_HOURS;
  return (
    <ClosedNowSwitch
      value={hours.isClosedNow}
      isDisabled={isPending}
      onChange={isClosedNow =>
        execute({numberIds: [number.id], businessHours: {...hours, isClosedNow}})
      }
    />
  );
}
