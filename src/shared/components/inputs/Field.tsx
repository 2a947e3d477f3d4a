import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../primitives/Flex';
import {Caption, Text} from '../primitives/Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces hint. */
  error?: string;
}

/** The props that every input except TextField shares. */
export interface InputProps<Value, ChangedValue = Value> extends FieldProps {
  value: Value;
  onChange: (value: ChangedValue) => void;
  isDisabled?: boolean;
}

/** Puts a label above a control, and its hint, error and counter below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & {counter?: ReactNode}>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start">
          {error ? (
            <Caption role="alert" aria-live="polite" color="danger" style={styles.message}>
              {error}
            </Caption>
          ) : (
            <Caption style={styles.message}>{hint}</Caption>
          )}
          {counter ? <Caption isTabular>{counter}</Caption> : null}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  message: {flex: 1},
});
