import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@shared/theme';

import {BaseTextInput} from './BaseTextInput';
import {INPUT_HEIGHT, useInputStyles} from './useInputStyles';
import {IconButton} from '../buttons/IconButton';
import {Column, Row} from '../primitives/Flex';

interface ComposerProps {
  /** Also the input's label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  isSending?: boolean;
  /** Send is also disabled while value is blank. */
  isSendDisabled?: boolean;
  /** Spread along a line below the input, such as the sender and a counter. */
  children?: ReactNode;
}

/** A message input with a send button, for a Screen's footer. */
export function Composer({
  onSend,
  isSending,
  isSendDisabled,
  children,
  ...inputProps
}: ComposerProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <Column gap="sm">
      <Row align="flex-end">
        <View style={[inputStyles.box, inputStyles.row, styles.box]}>
          <BaseTextInput
            multiline
            aria-label={inputProps.placeholder}
            {...inputProps}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('common.send')}
          variant="filled"
          size={INPUT_HEIGHT}
          isLoading={isSending}
          isDisabled={isSendDisabled || inputProps.value.trim() === ''}
          onPress={onSend}
        />
      </Row>
      {children ? (
        <Row justify="space-between" gap="xs" isWrapping style={styles.details}>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, borderRadius: INPUT_HEIGHT / 2},
  input: {maxHeight: 124},
  details: {paddingHorizontal: spacing.sm},
});
