import {useTranslation} from 'react-i18next';

import {EmptyView, MultiOptionPicker, type InputProps} from '@shared/components';

import {useTagOptions} from '../hooks/useTagOptions';

interface TagPickerRowProps extends InputProps<string[]> {
  placeholder: string;
  maxTagCount: number;
}

export function TagPickerRow({maxTagCount, ...pickerProps}: TagPickerRowProps) {
  const {t} = useTranslation();
  const selectedTags = pickerProps.value;
  const options = useTagOptions(selectedTags).map(option => ({
    ...option,
    isDisabled: selectedTags.length >= maxTagCount && !selectedTags.includes(option.value),
  }));
  return (
    <MultiOptionPicker
      {...pickerProps}
      variant="row"
      icon="tag-outline"
      options={options}
      empty={
        <EmptyView
          isCompact
          illustration="contacts"
          title={t('contacts.noTags.title')}
          message={t('contacts.noTags.message')}
        />
      }
    />
  );
}
