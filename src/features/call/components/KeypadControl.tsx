import {useTranslation} from 'react-i18next';

import {Keypad, Sheet, Text} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {CallControl} from './CallControl';
import {useDigitSender} from '../hooks/useDigitSender';

export function KeypadControl({callId, isDisabled}: {callId: string; isDisabled: boolean}) {
  const {t} = useTranslation();
  const {digits, sendDigit} = useDigitSender(callId);
  const sheet = useDisclosure();
  const label = t('call.controls.keypad');
  return (
    <>
      <CallControl icon="dialpad" label={label} isDisabled={isDisabled} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <Text variant="display" align="center" isTabular numberOfLines={1} ellipsizeMode="head">
          {digits || '\u00A0'}
        </Text>
        <Keypad variant="inset" onPressDigit={sendDigit} />
      </Sheet>
    </>
  );
}
