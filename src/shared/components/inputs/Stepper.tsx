import {clamp, round} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '@shared/theme';
import {formatCount} from '@shared/utils';

import {Field, type InputProps} from './Field';
import {useInputStyles} from './useInputStyles';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../primitives/Flex';
import {Text} from '../primitives/Text';

/** Rounding to this many decimals removes the floating-point error of fractional steps. */
const STEP_PRECISION = 6;

export interface StepperProps extends InputProps<number> {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = formatCount,
  isDisabled,
  ...fieldProps
}: StepperProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const {label} = fieldProps;

  function changeValue(delta: number) {
    onChange(clamp(round(value + delta, STEP_PRECISION), min, max));
  }

  return (
    <Field {...fieldProps} isLabelHidden>
      <Row justify="space-between">
        <Text variant="title">{label}</Text>
        <Row gap="none" style={[inputStyles.box, styles.box]}>
          <IconButton
            icon="minus"
            label={t('common.inputs.decrease', {label})}
            color="primary"
            size={40}
            isDisabled={isDisabled || value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text variant="title" align="center" isTabular aria-live="polite" style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon="plus"
            label={t('common.inputs.increase', {label})}
            color="primary"
            size={40}
            isDisabled={isDisabled || value >= max}
            onPress={() => changeValue(step)}
          />
        </Row>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: MIN_TOUCH_SIZE},
  value: {minWidth: 48},
});
