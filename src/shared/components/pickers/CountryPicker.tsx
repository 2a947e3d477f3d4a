import {once} from 'es-toolkit';
import {getCountryCallingCode} from 'libphonenumber-js/max';

import type {CountryCode} from '@domain';
import {getCountryFlag, getCountryName, listCountries} from '@shared/utils';

import {OptionPicker, type OptionPickerProps} from './OptionPicker';
import type {SelectOption} from './OptionRow';
import {Text} from '../primitives/Text';

export type CountryPickerProps = Omit<OptionPickerProps<CountryCode>, 'options'>;

export function CountryFlag({country}: {country: CountryCode}) {
  return (
    <Text aria-hidden variant="figure" allowFontScaling={false}>
      {getCountryFlag(country)}
    </Text>
  );
}

export const getCountryOptions = once((): SelectOption<CountryCode>[] =>
  listCountries().map(country => ({
    value: country,
    label: getCountryName(country),
    description: `+${getCountryCallingCode(country)}`,
    keywords: country,
    leading: <CountryFlag country={country} />,
  })),
);

export function CountryPicker(props: CountryPickerProps) {
  return <OptionPicker {...props} options={getCountryOptions()} />;
}
