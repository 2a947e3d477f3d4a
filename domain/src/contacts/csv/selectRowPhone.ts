import {compact, minBy} from 'es-toolkit';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

import {isMobileLabel} from './csvColumns';
import {normalizePhone, type CountryCode} from '../../phone';

const SCIENTIFIC_NOTATION_PATTERN = /^[+-]?\d+([.,]\d+)?e\+?\d+$/i;
/** Google joins the numbers of one cell with ":::". */
const NUMBER_SEPARATOR_PATTERN = /:::|[;,|\n]| \/ /;
/** A spreadsheet reads "+491713920012" as a number and drops the sign. */
const UNSIGNED_INTERNATIONAL_PATTERN = /^[1-9]\d{10,14}$/;

export type PhoneRejectionReason = 'missingPhone' | 'invalidPhone' | 'scientificNotation';

export interface PhoneCell {
  text: string;
  /** The row's own label for the number, else the column's header. */
  label: string;
}

type PhoneSelection = {phone: string} | {reason: PhoneRejectionReason; value: string};

function parsePhone(text: string, defaultCountry: CountryCode): string | null {
  // A column that was exported as floating point appends ".0".
  const numberText = text.trim().replace(/^(\d+)\.0+$/, '$1');
  return (
    normalizePhone(numberText, defaultCountry) ??
    (UNSIGNED_INTERNATIONAL_PATTERN.test(numberText) ? normalizePhone(`+${numberText}`) : null)
  );
}

function isScientificNotation({text}: PhoneCell): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

/** Lower is better. In +1 a number does not reveal its type, so the label decides. */
function rankPhone({phone, label}: {phone: string; label: string}): number {
  const type = parsePhoneNumberFromString(phone)?.getType();
  if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') {
    return 3;
  }
  if (isMobileLabel(label)) {
    return 0;
  }
  return type === 'MOBILE' ? 1 : 2;
}

/** Returns the valid number that is most likely a mobile, or the reason that there is none. */
export function selectRowPhone(cells: PhoneCell[], defaultCountry: CountryCode): PhoneSelection {
  const filledCells = cells.filter(({text}) => text !== '');
  const candidates = filledCells
    .filter(cell => !isScientificNotation(cell))
    .flatMap(({text, label}) => {
      const phones = text
        .split(NUMBER_SEPARATOR_PATTERN)
        .map(part => parsePhone(part, defaultCountry));
      return compact(phones).map(phone => ({phone, label}));
    });
  const bestCandidate = candidates.length > 1 ? minBy(candidates, rankPhone) : candidates[0];
  if (bestCandidate) {
    return {phone: bestCandidate.phone};
  }
  const roundedCell = filledCells.find(isScientificNotation);
  if (roundedCell) {
    return {reason: 'scientificNotation', value: roundedCell.text};
  }
  const value = filledCells[0]?.text ?? '';
  return {reason: value ? 'invalidPhone' : 'missingPhone', value};
}
