import type {CountryCode} from '@domain';

/** Recognized in every workspace, because an agent may be in another country. */
// prettier-ignore
const COMMON_EMERGENCY_NUMBERS = [
  '000', '100', '101', '102', '103', '108', '110', '111', '112', '113',
  '115', '117', '118', '119', '911', '995', '997', '998', '999',
];

/** These also begin ordinary numbers in other countries. */
const NATIONAL_EMERGENCY_NUMBERS: Partial<Record<CountryCode, string[]>> = {
  AT: ['122', '133', '144'],
  BR: ['190', '192', '193'],
  CH: ['144'],
  CL: ['131', '132', '133'],
  CN: ['120', '122'],
  CO: ['123'],
  EG: ['122', '123', '180'],
  FR: ['15', '17', '18'],
  TH: ['191', '199', '1669'],
  ZA: ['10111', '10177'],
};

export function isEmergencyNumber(input: string, country: CountryCode): boolean {
  return [...COMMON_EMERGENCY_NUMBERS, ...(NATIONAL_EMERGENCY_NUMBERS[country] ?? [])].includes(
    input,
  );
}
