import {rawTimeZones} from '@vvo/tzdb';
import {once, sortBy} from 'es-toolkit';

import {formatTimezone, getTimezoneCity, joinDetails} from '@shared/utils';

import {OptionPicker, type OptionPickerProps} from './OptionPicker';
import type {SelectOption} from './OptionRow';

export type TimezonePickerProps = Omit<OptionPickerProps<string>, 'options'>;

export const getTimezoneOptions = once((): SelectOption<string>[] => {
  const options = rawTimeZones.map(zone => ({
    value: zone.name,
    label: formatTimezone(zone.name),
    description: joinDetails(zone.countryName, zone.alternativeName),
    keywords: [zone.abbreviation, ...zone.mainCities, ...zone.group.map(getTimezoneCity)].join(' '),
  }));
  return sortBy(options, ['label']);
});

/** Lists the current zone first, even if it is an alias that the time zone list omits. */
export function TimezonePicker(props: TimezonePickerProps) {
  const {value} = props;
  const options = getTimezoneOptions();
  if (!value) {
    return <OptionPicker {...props} options={options} />;
  }
  const selectedOption = options.find(option => option.value === value) ?? {
    value,
    label: formatTimezone(value),
  };
  return (
    <OptionPicker
      {...props}
      options={[selectedOption, ...options.filter(option => option !== selectedOption)]}
    />
  );
}
