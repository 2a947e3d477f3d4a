import {Switch} from 'react-native';

import {useTheme} from '@shared/theme';

import {ListRow, type ListRowProps} from '../lists/ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const {colors, indicators} = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={{false: colors.disabled, true: indicators.success}}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}
