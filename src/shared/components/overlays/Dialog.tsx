import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, Platform, ScrollView, View} from 'react-native';

import {useIsScreenFocused} from '@shared/hooks';
import {createStyles, radii, spacing} from '@shared/theme';

import type {ConfirmOptions} from './overlayContexts';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Column} from '../primitives/Flex';
import {Text} from '../primitives/Text';

/** iOS ignores the dismissal of a sheet while a dialog above it is still fading out. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

interface DialogProps extends ConfirmOptions, PropsWithChildren {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Presented while it is mounted. For a plain question, call useConfirm instead. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFocused = useIsScreenFocused();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={title}
      onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView bounces={false}>
            <Column gap="sm" padding="md">
              <Text role="heading" variant="header" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </Column>
            {children}
          </ScrollView>
          <Column padding="md">
            <ButtonRow>
              {cancelLabel !== null && (
                <Button
                  variant="outline"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                />
              )}
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </ButtonRow>
          </Column>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '88%',
    padding: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.dialog,
    backgroundColor: colors.elevated,
    boxShadow: shadows.overlay,
  },
}));
