import {MAIN_IVR_ID} from './ivr';
import {RETURNS_QUEUE, SALES_QUEUE, SUPPORT_QUEUE} from './queues';
import {buildPhoneNumber} from '../../builders/workspace';

export const NORTHWIND_TIMEZONE = 'Europe/London';

export const MAIN_NUMBER = buildPhoneNumber({
  id: 'main',
  e164: '+442079460100',
  assignedTo: {type: 'ivr', id: MAIN_IVR_ID},
});

export const SUPPORT_NUMBER = buildPhoneNumber({
  id: 'support',
  e164: '+442079460101',
  assignedTo: {type: 'queue', id: SUPPORT_QUEUE.id, skill: null},
});

export const RETURNS_NUMBER = buildPhoneNumber({
  id: 'returns',
  e164: '+442079460102',
  assignedTo: {type: 'queue', id: RETURNS_QUEUE.id, skill: null},
});

export const DIRECT_NUMBER = buildPhoneNumber({
  id: 'direct',
  e164: '+442079460103',
  assignedTo: {type: 'user', id: 'maya'},
});

export const US_NUMBER = buildPhoneNumber({
  id: 'sanFrancisco',
  e164: '+14155550100',
  country: 'US',
  locality: 'San Francisco',
  monthlyCost: {minorUnits: 115, currency: 'USD'},
  assignedTo: {type: 'queue', id: SALES_QUEUE.id, skill: null},
});

/** The only number with business hours. */
export const GERMAN_NUMBER = buildPhoneNumber({
  id: 'berlin',
  e164: '+493023125100',
  country: 'DE',
  locality: 'Berlin',
  capabilities: {voice: true, sms: false},
  monthlyCost: {minorUnits: 200, currency: 'USD'},
  assignedTo: {type: 'queue', id: SUPPORT_QUEUE.id, skill: 'German'},
  businessHours: {
    intervals: [1, 2, 3, 4, 5].map(weekday => ({weekday, startMinute: 8 * 60, endMinute: 18 * 60})),
    holidays: [],
    isClosedNow: false,
    closedTarget: {type: 'voicemail'},
  },
});

export const NORTHWIND_NUMBERS = [
  MAIN_NUMBER,
  SUPPORT_NUMBER,
  RETURNS_NUMBER,
  DIRECT_NUMBER,
  US_NUMBER,
  GERMAN_NUMBER,
];
