import {deburr, range} from 'es-toolkit';

import type {Contact} from '@domain';

import type {Random} from '../Random';

export type ContactProfile = Pick<
  Contact,
  'id' | 'firstName' | 'lastName' | 'phone' | 'timezone' | 'company' | 'tags'
>;

/** The contacts that the console offers as the customer. Simulated traffic never uses them. */
// prettier-ignore
export const FEATURED_CONTACTS: ContactProfile[] = [
  {id: 'lena', firstName: 'Lena', lastName: 'Weber', phone: '+491713920001', timezone: 'Europe/Berlin', company: 'Weber Logistik GmbH', tags: ['customer', 'renewal']},
  {id: 'ana', firstName: 'Ana', lastName: 'Ruiz', phone: '+12125550101', timezone: 'America/New_York', company: 'Ruiz Interiors', tags: ['customer', 'renewal', 'webinar']},
  {id: 'daniel', firstName: 'Daniel', lastName: 'Kim', phone: '+14155550102', timezone: 'America/Los_Angeles', company: 'Bayside Dental', tags: ['customer', 'vip']},
  {id: 'jonas', firstName: 'Jonas', lastName: 'Becker', phone: '+491713920002', timezone: 'Europe/Berlin', company: 'Becker & Söhne', tags: ['customer']},
  {id: 'priya', firstName: 'Priya', lastName: 'Shah', phone: '+61491570156', timezone: 'Australia/Sydney', company: 'Shah Analytics', tags: ['lead', 'webinar']},
  {id: 'omar', firstName: 'Omar', lastName: 'Farouk', phone: '+13125550103', timezone: 'America/Chicago', company: 'Farouk Foods', tags: ['lead', 'trial']},
];

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const ENGLISH_NAMES = {
  firstNames: splitWords(`
    Aaron Aisha Amelia Andre Bianca Caleb Carmen Connor Dana Elena Eli Fatima Gavin Hannah Imani Ivan
    Jade Joel Kara Leo Lucy Marcus Mei Nadia Noah Olivia Owen Paige Rosa Ryan Sam Tessa Victor Zoë
    Abby Adam Alice Anika Arjun Beth Bruno Chloe Colin Diego Dylan Erin Ethan Felix Freya Gemma Hugo
    Isla Jamal Julia Keira Liam Mateo Nora Oscar Pablo Rhys Ruby Simon Talia Theo Uma Wendy Yusuf`),
  lastNames: splitWords(`
    Abbott Alvarez Bennett Brooks Chen Clarke Dalton Diaz Ellis Fraser Gupta Hayes Ito Jensen Khan
    Lopez Mercer Murphy Nguyen Novak O’Brien Osei Park Patel Quinn Reid Rossi Silva Turner Walsh`),
  companyPrefixes: splitWords('Alder Beacon Cedar Copper Juniper Lakeside Maple Redwood Summit'),
  companySuffixes: splitWords('Dental Fitness Freight Insurance Labs Legal Realty Studios Travel'),
};

const GERMAN_NAMES = {
  firstNames: splitWords(`
    Anja Bernd Clara Dirk Emre Florian Greta Heike Ines Jan Jürgen Katrin Lukas Mia Moritz Niklas
    Petra Ralf Sabine Svenja Tobias Ulrike Vera Wolfgang`),
  lastNames: splitWords('Bauer Fischer Hoffmann Koch Krüger Müller Neumann Richter Schäfer Yildiz'),
  companyPrefixes: splitWords('Alpen Elbe Hansa Isar Rhein Spree'),
  companySuffixes: splitWords('Bau Druck Logistik Medien Reisen Technik'),
};

function buildPhones(prefix: string, phoneCount: number): string[] {
  return range(20, 20 + phoneCount).map(suffix => `${prefix}${suffix}`);
}

/**
 * Every number is in a range that its regulator reserves for fiction. At any instant, at least one
 * time zone is inside calling hours. The London numbers are landlines, which campaigns exclude.
 */
const REGIONS = [
  {timezone: 'Europe/Berlin', phones: buildPhones('+4917139200', 70), names: GERMAN_NAMES},
  {timezone: 'Europe/London', phones: buildPhones('+4420794603', 24)},
  {timezone: 'America/New_York', phones: buildPhones('+161755501', 50)},
  {timezone: 'America/Toronto', phones: buildPhones('+141655501', 20)},
  {timezone: 'America/Chicago', phones: buildPhones('+131255501', 40)},
  {timezone: 'America/Denver', phones: buildPhones('+130355501', 25)},
  {timezone: 'America/Los_Angeles', phones: buildPhones('+120655501', 45)},
  {timezone: 'Pacific/Honolulu', phones: buildPhones('+180855501', 16)},
  {timezone: 'Australia/Sydney', phones: ['+61491570157', '+61491570158']},
  {timezone: 'Australia/Perth', phones: ['+61491570159', '+61491570110']},
];

export const GENERATED_CONTACT_PHONES = REGIONS.flatMap(({phones}) => phones);

const TAG_PROBABILITIES = {
  customer: {renewal: 0.35, webinar: 0.2, vip: 0.1},
  lead: {webinar: 0.45, trial: 0.35},
};

function generateTags(random: Random): string[] {
  const primaryTag = random.sampleBoolean(0.6) ? 'customer' : 'lead';
  const otherTags = Object.entries(TAG_PROBABILITIES[primaryTag])
    .filter(([, probability]) => random.sampleBoolean(probability))
    .map(([tag]) => tag);
  return [primaryTag, ...otherTags];
}

function sampleUnusedName(random: Random, names: typeof ENGLISH_NAMES, usedNames: Set<string>) {
  for (;;) {
    const firstName = random.sampleItem(names.firstNames);
    const lastName = random.sampleItem(names.lastNames);
    const fullName = `${firstName} ${lastName}`;
    if (!usedNames.has(fullName)) {
      usedNames.add(fullName);
      return {firstName, lastName};
    }
  }
}

export function generateContactProfiles(random: Random): ContactProfile[] {
  const usedNames = new Set<string>();
  return REGIONS.flatMap(({timezone, phones, names = ENGLISH_NAMES}) =>
    phones.map(phone => ({
      id: `contact-${phone.slice(1)}`,
      ...sampleUnusedName(random, names, usedNames),
      phone,
      timezone,
      company: random.sampleBoolean(0.85)
        ? `${random.sampleItem(names.companyPrefixes)} ${random.sampleItem(names.companySuffixes)}`
        : null,
      tags: generateTags(random),
    })),
  );
}

export function buildContactEmail({firstName, lastName, company}: ContactProfile): string {
  const address = `${firstName}.${lastName}@${company ?? 'mail'}.example`;
  return deburr(address)
    .toLowerCase()
    .replace(/[^a-z.@]/g, '');
}
