import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, FilterChip} from '@shared/components';

import {useContactTags} from '../hooks/useContactTags';

/** With more tags than this, a searchable sheet replaces the row of chips. */
const MAX_CHIP_COUNT = 8;

interface TagFilterProps {
  value: string | null;
  onChange: (tag: string | null) => void;
}

export function TagFilter({value, onChange}: TagFilterProps) {
  const {t} = useTranslation();
  const {data: tags = []} = useContactTags();

  if (tags.length === 0) {
    return null;
  }
  if (tags.length > MAX_CHIP_COUNT) {
    const options = tags.map(({name, contactCount}) => ({
      value: name,
      label: name,
      description: t('contacts.count', {count: contactCount}),
    }));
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
      {[null, ...tags.map(({name}) => name)].map(tag => (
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
