import {isEqual} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {MAX_AUDIENCE_TAG_COUNT, type AudienceFilter} from '@domain';
import {TagPickerRow} from '@features/contacts';
import {getCountryOptions, ListGroup, MultiOptionPicker, OptionPicker} from '@shared/components';

import {useAudienceOptions} from '../hooks/useAudienceOptions';

interface AudienceFieldsProps {
  filter: AudienceFilter;
  onChange: (filter: AudienceFilter) => void;
}

export function AudienceFields({filter, onChange}: AudienceFieldsProps) {
  const {t} = useTranslation();
  const options = useAudienceOptions();
  const lastContactedOption = options.lastContacted.find(({criterion}) =>
    isEqual(criterion, filter.lastContacted),
  );

  function getPickerProps<Name extends keyof AudienceFilter>(name: Name) {
    const criterionName: keyof AudienceFilter = name;
    return {
      variant: 'row' as const,
      label: t(`campaigns.audience.criteria.${criterionName}`),
      placeholder: t('campaigns.audience.any'),
      value: filter[name],
      onChange: (value: AudienceFilter[Name]) => onChange({...filter, [name]: value}),
    };
  }

  function changeLastContacted(value: number | null) {
    const option = options.lastContacted.find(candidate => candidate.value === value);
    onChange({...filter, lastContacted: option?.criterion ?? null});
  }

  return (
    <ListGroup variant="outlined">
      <TagPickerRow {...getPickerProps('tags')} maxTagCount={MAX_AUDIENCE_TAG_COUNT} />
      <OptionPicker
        {...getPickerProps('leadListId')}
        icon="format-list-bulleted"
        tone="accent"
        options={options.leadLists}
      />
      <MultiOptionPicker
        {...getPickerProps('countries')}
        icon="earth"
        tone="success"
        options={getCountryOptions()}
      />
      <MultiOptionPicker
        {...getPickerProps('dispositionIds')}
        icon="phone-check-outline"
        tone="warning"
        options={options.dispositions}
      />
      <OptionPicker
        {...getPickerProps('lastContacted')}
        icon="history"
        tone="neutral"
        options={options.lastContacted}
        value={lastContactedOption?.value ?? null}
        onChange={changeLastContacted}
      />
    </ListGroup>
  );
}
