import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RouteProps} from '@core/registry';
import {CallingBlockBanner} from '@features/call';
import {ContactPicker} from '@features/contacts';
import {Column, IconButton, Keypad, RoundButton, Row, Screen} from '@shared/components';
import {useDisclosure, useIsSmallScreen} from '@shared/hooks';
import {spacing} from '@shared/theme';

import {CallerIdPicker} from '../components/CallerIdPicker';
import {NumberDisplay} from '../components/NumberDisplay';
import {useDialpad} from '../hooks/useDialpad';

function getKeySize(isSmallScreen: boolean, hasBanner: boolean): number {
  const size = isSmallScreen ? 54 : 76;
  return hasBanner ? size - 8 : size;
}

export function DialpadScreen({route}: RouteProps<'Dialpad'>) {
  const {t} = useTranslation();
  const dialpad = useDialpad(route.params?.phone);
  const contactPicker = useDisclosure();
  const isSmallScreen = useIsSmallScreen();
  const {isCallingBlocked} = dialpad;
  const keySize = getKeySize(isSmallScreen, isCallingBlocked || dialpad.callerId.hasNoNumber);
  const {isEmergency} = dialpad.destination;

  return (
    <Screen
      title={t('dialpad.title')}
      backButton="close"
      actions={
        <IconButton
          icon="account-search-outline"
          label={t('dialpad.findContact')}
          onPress={contactPicker.open}
        />
      }
      contentStyle={isSmallScreen ? styles.smallContent : styles.content}>
      {isCallingBlocked ? <CallingBlockBanner /> : <CallerIdPicker callerId={dialpad.callerId} />}
      <NumberDisplay dialpad={dialpad} />
      <Keypad hasPlus keySize={keySize} onPressDigit={dialpad.addDigit} />
      <Row gap="xl" justify="center">
        <View style={{width: keySize}} />
        <RoundButton
          icon="phone"
          variant={isEmergency ? 'danger' : 'success'}
          size={keySize}
          label={t(isEmergency ? 'dialpad.callEmergency' : 'common.call')}
          isLabelHidden
          isLoading={dialpad.isCalling}
          isDisabled={!dialpad.canCall}
          onPress={dialpad.callNumber}
        />
        <Column align="center" style={{width: keySize}}>
          {!dialpad.isEmpty && (
            <IconButton
              icon="backspace-outline"
              label={t('dialpad.deleteDigit')}
              color="textSecondary"
              size={keySize}
              onPress={dialpad.deleteDigit}
              onLongPress={dialpad.clearNumber}
            />
          )}
        </Column>
      </Row>
      <ContactPicker
        isOpen={contactPicker.isOpen}
        onClose={contactPicker.close}
        title={t('dialpad.findContact')}
        allowsUnknownPhone
        onSelect={phone => dialpad.setInput(phone)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  smallContent: {gap: spacing.sm},
});
