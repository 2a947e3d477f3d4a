import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@shared/components';
import type {DateTimePickerProps} from '@shared/nativeComponents';
import {fonts, radii, spacing, useTheme} from '@shared/theme';
import {getWallClock, parseWallClock} from '@shared/utils';

const INPUT_LABELS = {date: 'Pick a date', time: 'Pick a time'};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatInputValue = (date?: Date) => date && getWallClock(date.getTime(), 'utc', mode);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) {
      onConfirm(new Date(parseWallClock(inputRef.current.value, 'utc')));
    }
  }

  const inputStyle = {
    margin: spacing.md,
    padding: spacing.md,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.input,
    background: colors.input,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `18px ${fonts.medium}`,
  };
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={confirmValue}
      onCancel={onCancel}>
      <input
        key={mode}
        ref={inputRef}
        type={mode}
        required
        aria-label={INPUT_LABELS[mode]}
        defaultValue={formatInputValue(value)}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        style={inputStyle}
      />
    </Dialog>
  );
}
