import {chunk} from 'es-toolkit';

import {useIsSmallScreen} from '@shared/hooks';
import {createStyles, radii} from '@shared/theme';

import {Column, Row} from '../primitives/Flex';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

const DIGIT_ROWS = chunk([...'123456789*0#'], 3);
const DIGIT_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};

interface KeypadProps {
  onPressDigit: (digit: string) => void;
  /** Makes a long press on 0 report "+". */
  hasPlus?: boolean;
  /** Use "inset" on a surface, such as a sheet or a card. */
  variant?: 'raised' | 'inset';
  /** Defaults to 76, or 54 on a short screen. */
  keySize?: number;
}

export function Keypad({onPressDigit, hasPlus, variant = 'raised', keySize}: KeypadProps) {
  const styles = useStyles();
  const isCompact = useIsSmallScreen();
  const size = keySize ?? (isCompact ? 54 : 76);

  function renderKey(digit: string) {
    const isPlusKey = hasPlus && digit === '0';
    const letters = isPlusKey ? '+' : DIGIT_LETTERS[digit];
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        onPress={() => onPressDigit(digit)}
        onLongPress={isPlusKey ? () => onPressDigit('+') : undefined}
        style={[styles.key, styles[variant], {width: size, height: size}]}>
        {digit === '*' ? (
          <Icon name="asterisk" size={Math.round(size * 0.34)} />
        ) : (
          <Text
            weight="medium"
            allowFontScaling={false}
            style={{fontSize: size * 0.4, lineHeight: size * 0.46}}>
            {digit}
          </Text>
        )}
        {letters ? (
          <Text
            weight="semibold"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.letters, isPlusKey && styles.plus]}>
            {letters}
          </Text>
        ) : null}
      </Touchable>
    );
  }

  return (
    <Column gap={isCompact ? 'sm' : 'lg'}>
      {DIGIT_ROWS.map((digits, index) => (
        <Row key={index} gap="xl" justify="center">
          {digits.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({colors, tints, shadows}) => ({
  key: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
  raised: {backgroundColor: colors.surface, boxShadow: shadows.card},
  inset: {backgroundColor: tints.neutral},
  letters: {fontSize: 9, lineHeight: 12, letterSpacing: 1},
  plus: {fontSize: 12, letterSpacing: 0},
}));
