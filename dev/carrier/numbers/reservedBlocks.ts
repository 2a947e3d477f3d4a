import type {CountryCode} from '@domain';

/**
 * Localities by block prefix, for ranges that regulators reserve for fiction. A block is the 100
 * numbers that share a prefix. Mobile blocks have no locality.
 */
export const RESERVED_BLOCKS: Partial<Record<CountryCode, Record<string, string | null>>> = {
  US: {
    '+141555501': 'San Francisco, CA',
    '+121255501': 'New York, NY',
    '+131255501': 'Chicago, IL',
    '+121355501': 'Los Angeles, CA',
    '+151255501': 'Austin, TX',
    '+130555501': 'Miami, FL',
    '+120655501': 'Seattle, WA',
  },
  CA: {'+141655501': 'Toronto, ON', '+151455501': 'Montreal, QC', '+160455501': 'Vancouver, BC'},
  GB: {
    '+4420794602': 'London',
    '+4416149602': 'Manchester',
    '+4412149602': 'Birmingham',
    '+4411349602': 'Leeds',
    '+4413149602': 'Edinburgh',
    '+4429201802': 'Cardiff',
  },
  DE: {
    '+4930231252': 'Berlin',
    '+4940669692': 'Hamburg',
    '+4989999982': 'Munich',
    '+4969900092': 'Frankfurt',
    '+4917139200': null,
  },
  FR: {'+331990012': 'Paris', '+334657112': 'South-east France'},
  AU: {'+612555012': 'New South Wales', '+613701012': 'Victoria', '+617555012': 'Queensland'},
  SE: {'+468465004': 'Stockholm', '+463139006': 'Gothenburg', '+464062804': 'Malmö'},
};
