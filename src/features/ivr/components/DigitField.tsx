import {chunk} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {IVR_DIGITS, type IvrDigit} from '@domain';
import {Column, Field, IconTile, Row, Touchable, type InputProps} from '@shared/components';
import {bindInput} from '@shared/forms';
import {MIN_TOUCH_SIZE} from '@shared/theme';

const DIGIT_ROWS = chunk(IVR_DIGITS, IVR_DIGITS.length / 2);

interface DigitFieldProps extends InputProps<IvrDigit> {
  /** They remain selectable, so that two options can swap digits. */
  usedDigits: IvrDigit[];
}

function DigitField({label, value, onChange, usedDigits}: DigitFieldProps) {
  const {t} = useTranslation();
  const isDuplicate = usedDigits.includes(value);
  return (
    <Field label={label} error={isDuplicate ? t('ivr.issues.duplicateDigit') : undefined}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {DIGIT_ROWS.map((digits, rowIndex) => (
          <Row key={rowIndex} gap="none" justify="space-between">
            {digits.map(digit => (
              <Touchable
                key={digit}
                role="radio"
                aria-label={t('ivr.option.key', {digit})}
                aria-checked={digit === value}
                onPress={() => onChange(digit)}>
                <IconTile
                  isRound
                  text={digit}
                  tone={usedDigits.includes(digit) ? 'neutral' : 'primary'}
                  size={MIN_TOUCH_SIZE}
                  isFilled={digit === value}
                />
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

export const FormDigitField = bindInput(DigitField);
