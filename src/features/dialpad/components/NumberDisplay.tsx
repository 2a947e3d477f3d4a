import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionMenu, Column, LinkButton, Text, Touchable} from '@shared/components';
import {useDisclosure, useIsSmallScreen} from '@shared/hooks';

import {DestinationCaption} from './DestinationCaption';
import type {DialpadState} from '../hooks/useDialpad';

const MAX_LARGE_TEXT_LENGTH = 17;

export function NumberDisplay({dialpad}: {dialpad: DialpadState}) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const {destination, isEmpty, isRejected} = dialpad;
  const {formattedText} = destination;
  const isLarge = !useIsSmallScreen() && formattedText.length <= MAX_LARGE_TEXT_LENGTH;
  const pasteAction = {
    label: t('dialpad.paste'),
    icon: 'content-paste',
    onPress: dialpad.pasteNumber,
  } as const;

  return (
    <Column gap="none" style={styles.container}>
      <Touchable
        aria-label={
          isEmpty ? t('dialpad.placeholder') : t('dialpad.number', {number: formattedText})
        }
        disabled={isEmpty}
        onPress={menu.open}
        onLongPress={menu.open}
        style={styles.number}>
        {isEmpty ? (
          <Text variant="figure" weight="medium" color="textSecondary" align="center">
            {t('dialpad.placeholder')}
          </Text>
        ) : (
          <Text
            variant="display"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isLarge && styles.largeText}>
            {formattedText}
          </Text>
        )}
      </Touchable>
      {isEmpty ? (
        <LinkButton {...pasteAction} align="center" />
      ) : (
        <DestinationCaption destination={destination} isRejected={isRejected} />
      )}
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={formattedText}
        actions={[
          {label: t('common.copy'), icon: 'content-copy', onPress: dialpad.copyNumber},
          pasteAction,
          {label: t('common.clear'), icon: 'backspace-outline', onPress: dialpad.clearNumber},
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Has room for a two-line caption, so that the keys do not move while the user types.
  container: {flexGrow: 1, minHeight: 80},
  number: {minHeight: 44, justifyContent: 'center'},
  largeText: {fontSize: 34, lineHeight: 42},
});
