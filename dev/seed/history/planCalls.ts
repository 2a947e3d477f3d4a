import {range} from 'es-toolkit';
import {DateTime} from 'luxon';

import {HOUR_MS, MINUTE_MS, SECOND_MS, selectSenderNumber, type EpochMs} from '@domain';

import type {CallPlan} from './CallPlan';
import {GENERATED_CONTACT_PHONES} from '../northwind/contacts';
import {INBOUND_ROUTES, type InboundRoute} from '../northwind/inboundRoutes';
import {DIRECT_NUMBER, MAIN_NUMBER, NORTHWIND_TIMEZONE, RETURNS_NUMBER} from '../northwind/numbers';
import type {Random, WeightedItems} from '../Random';
import type {SeedContext} from '../SeedContext';

const PEAK_DAY_INBOUND_COUNT = 46;
const PEAK_DAY_OUTBOUND_COUNT = 9;
const RECENT_CALL_COUNT = 10;

/** Volume relative to the peak, from Monday. */
const WEEKDAY_LOADS = [1, 0.92, 0.86, 0.9, 0.78, 0.42, 0.3];
/** Volume relative to the peak, from midnight in NORTHWIND_TIMEZONE. */
const HOURLY_LOADS = [
  0.08, 0.06, 0.04, 0.03, 0.03, 0.04, 0.08, 0.2, 0.45, 0.75, 0.95, 1, 0.7, 0.55, 0.85, 0.95, 0.75,
  0.5, 0.32, 0.25, 0.2, 0.16, 0.13, 0.1,
];

/** A caller without digits stays silent in the IVR. */
const HISTORY_ROUTES: WeightedItems<InboundRoute> = [
  ...INBOUND_ROUTES,
  [{number: RETURNS_NUMBER, digits: ''}, 3],
  [{number: DIRECT_NUMBER, digits: ''}, 1],
  [{number: MAIN_NUMBER, digits: ''}, 3],
];

function sampleCallerPhone(random: Random): string | null {
  return random.sampleWeighted([
    [random.sampleItem(GENERATED_CONTACT_PHONES), 90],
    [`+4420794604${random.sampleInteger(10, 99)}`, 8],
    [null, 2],
  ]);
}

function planInboundCall({random}: SeedContext, startedAt: EpochMs, load: number): CallPlan {
  const isDelayed = random.sampleBoolean(0.06 + 0.24 * load ** 2);
  return {
    ...random.sampleWeighted(HISTORY_ROUTES),
    direction: 'inbound',
    startedAt,
    customerPhone: sampleCallerPhone(random),
    queueDelayMs: isDelayed ? random.sampleLogNormal(45 * SECOND_MS, 0.8) : 0,
    abandonTimeoutMs: random.sampleLogNormal(75 * SECOND_MS, 0.9),
  };
}

function planSalesCall({contacts, numbers, random}: SeedContext, startedAt: EpochMs): CallPlan {
  const {phone, country} = random.sampleItem(contacts.filter(({tags}) => tags.includes('lead')));
  const number = selectSenderNumber(numbers, 'voice', country, MAIN_NUMBER.id) ?? MAIN_NUMBER;
  return {direction: 'outbound', startedAt, number, customerPhone: phone};
}

function planDay(context: SeedContext, day: DateTime): CallPlan[] {
  const {random} = context;
  const dayLoad = (WEEKDAY_LOADS[day.weekday - 1] ?? 0) * random.sampleLogNormal(1, 0.1);
  const sampleTime = (hour: number) =>
    day.set({hour}).toMillis() + random.sampleInteger(0, HOUR_MS - 1);

  const inboundPlans = range(Math.round(PEAK_DAY_INBOUND_COUNT * dayLoad)).map(() => {
    const {hour, load} = random.sampleWeighted(
      HOURLY_LOADS.map((weight, index) => [{hour: index, load: weight}, weight]),
    );
    return planInboundCall(context, sampleTime(hour), load);
  });
  const outboundPlans = range(Math.round(PEAK_DAY_OUTBOUND_COUNT * dayLoad)).map(() =>
    planSalesCall(context, sampleTime(random.sampleInteger(9, 18))),
  );
  return [...inboundPlans, ...outboundPlans];
}

/** Gives today some calls even at night. They start in the last two hours, but not yesterday. */
function planRecentCalls(context: SeedContext, today: DateTime): CallPlan[] {
  const windowStart = Math.max(today.toMillis(), context.now - 2 * HOUR_MS);
  const windowMs = Math.max(0, context.now - 5 * MINUTE_MS - windowStart);
  return range(RECENT_CALL_COUNT).map(index =>
    planInboundCall(context, windowStart + Math.round((index * windowMs) / RECENT_CALL_COUNT), 0.7),
  );
}

/** Returns the plans of historyDayCount days and today, unsorted. */
export function planCalls(context: SeedContext): CallPlan[] {
  const today = DateTime.fromMillis(context.now, {zone: NORTHWIND_TIMEZONE}).startOf('day');
  return range(context.historyDayCount + 1)
    .flatMap(days => planDay(context, today.minus({days})))
    .concat(planRecentCalls(context, today))
    .filter(({startedAt}) => startedAt < context.now);
}
