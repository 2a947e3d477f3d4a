import {useTranslation} from 'react-i18next';

import {useOptimisticValue, useSendCommand} from '@core/data';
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
  const sendCommand = useSendCommand();
  const hours = number.businessHours ?? ALWAYS_OPEN_HOURS;
  const switchProps = useOptimisticValue(hours.isClosedNow, isClosedNow =>
    sendCommand('setBusinessHours', {
      numberIds: [number.id],
      businessHours: {...hours, isClosedNow},
    }),
  );
  return <ClosedNowSwitch {...switchProps} />;
}
