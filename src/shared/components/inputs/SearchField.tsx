import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, MIN_TOUCH_SIZE, radii} from '@shared/theme';

import {BaseTextInput, type BaseTextInputProps} from './BaseTextInput';
import {useInputStyles} from './useInputStyles';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../primitives/Icon';

interface SearchFieldProps extends BaseTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({placeholder, ...props}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const label = placeholder ?? t('common.search');
  return (
    <View style={[inputStyles.box, inputStyles.row, styles.box]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.inputs.clearSearch')}
          color="textSecondary"
          size={24}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {minHeight: MIN_TOUCH_SIZE, borderRadius: radii.full, backgroundColor: colors.surface},
}));
