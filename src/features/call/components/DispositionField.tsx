import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {Chip, ChipRow, Select} from '@shared/components';
import {useFormField} from '@shared/forms';

import type {WrapUpControl} from '../hooks/useWrapUpForm';

const QUICK_OPTION_COUNT = 3;

export function DispositionField({control}: {control: WrapUpControl}) {
  const {t} = useTranslation();
  const field = useFormField(control, 'disposition');
  const options = useWorkspaceSettings()
    .dispositions.filter(({isArchived}) => !isArchived)
    .map(({id, label}) => ({value: id, label}));

  return (
    <>
      <Select
        {...field}
        label={t('call.wrapUp.disposition')}
        placeholder={t('call.wrapUp.dispositionPlaceholder')}
        options={options}
      />
      <ChipRow isScrollable>
        {options.slice(0, QUICK_OPTION_COUNT).map(({value, label}) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
