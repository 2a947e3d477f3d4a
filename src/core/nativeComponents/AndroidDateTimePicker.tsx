import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '@shared/nativeComponents';

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const {mode, value, minimumDate, maximumDate, onConfirm, onCancel} = props;
  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: 'UTC',
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelSelection(),
    }),
  );

  // Opening again on every render would reset the user's selection.
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
