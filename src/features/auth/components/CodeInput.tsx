import {range} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {ONE_TIME_CODE_LENGTH} from '@domain';
import {Field, Row, Text, useInputStyles} from '@shared/components';
import {COMPACT_MAX_FONT_SCALE} from '@shared/theme';

interface CodeInputProps {
  value: string;
  error?: string;
  /** Receives digits only, so that a pasted "123 456" is accepted. */
  onChange: (code: string) => void;
}

/** One invisible input over a row of cells, so that paste, autofill and screen readers work. */
export function CodeInput({value, error, onChange}: CodeInputProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('auth.code.label', {length: ONE_TIME_CODE_LENGTH});

  return (
    <Field label={label} error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {range(ONE_TIME_CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.cell,
                Boolean(error) && inputStyles.invalid,
                isFocused && index === value.length && inputStyles.focused,
              ]}>
              <Text variant="figure" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, height: 56, alignItems: 'center', justifyContent: 'center'},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent'},
});
