import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, FilterChip} from '@shared/components';

import {useTagOptions} from '../hooks/useTagOptions';

/** With more tags than this, a searchable sheet replaces the row of chips. */
const MAX_CHIP_COUNT = 8;

interface TagFilterProps {
  value: string | null;
  onChange: (tag: string | null) => void;
}

export function TagFilter({value, onChange}: TagFilterProps) {
  const {t} = useTranslation();
  const options = useTagOptions(value === null ? [] : [value]);

  if (options.length === 0) {
    return null;
  }
  if (options.length > MAX_CHIP_COUNT) {
    return (
      <ChipRow>
        <FilterChip
          label={t('contacts.tagFilter.label')}
          allLabel={t('contacts.tagFilter.all')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </ChipRow>
    );
  }
  return (
    <ChipRow isScrollable>
      {[null, ...options.map(option => option.value)].map(tag => (
        <Chip
          key={tag ?? ''}
          role="radio"
          label={tag ?? t('common.all')}
          isSelected={tag === value}
          onPress={() => onChange(tag)}
        />
      ))}
    </ChipRow>
  );
}
