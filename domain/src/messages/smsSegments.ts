import {uniq} from 'es-toolkit';
import {SegmentedMessage} from 'sms-segments-calculator';

const ENCODINGS = {
  'GSM-7': {bitsPerUnit: 7, singleCapacity: 160, concatenatedCapacity: 153},
  'UCS-2': {bitsPerUnit: 16, singleCapacity: 70, concatenatedCapacity: 67},
};

export interface SmsSegments {
  encoding: 'GSM-7' | 'UCS-2';
  /** 0 for an empty body. */
  segmentCount: number;
  /** Septets or UTF-16 code units. A GSM-7 extension character takes 2. */
  unitCount: number;
  /** The number of units that fit in segmentCount segments. */
  unitCapacity: number;
  /** The distinct characters that force UCS-2, in order of appearance. */
  nonGsmCharacters: string[];
}

export function countSmsSegments(body: string): SmsSegments {
  const message = new SegmentedMessage(body);
  const {encodingName: encoding, segmentsCount} = message;
  const {bitsPerUnit, singleCapacity, concatenatedCapacity} = ENCODINGS[encoding];
  return {
    encoding,
    segmentCount: body === '' ? 0 : segmentsCount,
    unitCount: message.messageSize / bitsPerUnit,
    unitCapacity: segmentsCount > 1 ? segmentsCount * concatenatedCapacity : singleCapacity,
    nonGsmCharacters: uniq(message.getNonGsmCharacters()),
  };
}

/** Replaces typographic quotes, dashes, ellipses and spaces with their GSM-7 equivalents. */
export function convertToPlainPunctuation(body: string): string {
  return body
    .replace(/[‘’‚‛′`´]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .replace(/[\u2010-\u2015\u2212•]/g, '-')
    .replace(/…/g, '...')
    .replace(/[\t\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '');
}
