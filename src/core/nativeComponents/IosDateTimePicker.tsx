import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@shared/components';
import type {DateTimePickerProps} from '@shared/nativeComponents';
import {useTheme} from '@shared/theme';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const {mode, title, value, minimumDate, maximumDate, onConfirm, onCancel} = props;
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const [selection, setSelection] = useState({mode, value});
  const selectedValue = selection.mode === mode ? selection.value : value;

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(selectedValue)}
      onCancel={onCancel}>
      <DateTimePicker
        key={mode}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName="UTC"
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextValue) => setSelection({mode, value: nextValue})}
      />
    </Dialog>
  );
}
