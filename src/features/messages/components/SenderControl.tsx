import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatPhone, type PhoneNumber} from '@domain';
import {Caption, getHitSlop, Icon, Row, Touchable} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {typography} from '@shared/theme';

import {SenderSheet} from './SenderSheet';

interface SenderControlProps {
  /** Undefined while the workspace's numbers are not loaded. */
  sender: PhoneNumber | undefined;
  canChange: boolean;
  onChange: (numberId: string) => void;
}

export function SenderControl({sender, canChange, onChange}: SenderControlProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const label = sender && t('messages.sender.from', {phone: formatPhone(sender.e164)});
  if (!sender || !canChange) {
    return <Caption>{label}</Caption>;
  }
  return (
    <View>
      <Touchable
        aria-label={label}
        hitSlop={getHitSlop(typography.caption.lineHeight)}
        onPress={sheet.open}>
        <Row gap="xxs">
          <Caption>{label}</Caption>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Row>
      </Touchable>
      <SenderSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        value={sender.id}
        onChange={onChange}
      />
    </View>
  );
}
