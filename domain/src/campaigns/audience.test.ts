import {buildContact} from '@dev/builders/contacts';
import {TEST_TIME} from '@dev/builders/workspace';

import {DAY_MS} from '../common';
import {EMPTY_AUDIENCE_FILTER, matchesAudienceFilter, type AudienceFilter} from './audience';

const lastContactedAt = TEST_TIME - 10 * DAY_MS;
const germanCustomer = buildContact({
  tags: ['customer'],
  lastContactedAt,
  lastCall: {
    callId: 'call',
    at: lastContactedAt,
    agentId: 'maya',
    agentName: 'Maya Okafor',
    queueName: null,
    durationSeconds: 60,
    disposition: 'sale',
  },
});

it.each<[Partial<AudienceFilter>, boolean]>([
  [{}, true],
  [{tags: ['vip', 'customer']}, true],
  [{tags: ['vip']}, false],
  [{tags: ['customer'], countries: ['DE']}, true],
  [{tags: ['customer'], countries: ['GB']}, false],
  [{dispositionIds: ['sale']}, true],
  [{dispositionIds: ['followUp']}, false],
  [{lastContacted: {comparison: 'within', dayCount: 30}}, true],
  [{lastContacted: {comparison: 'within', dayCount: 7}}, false],
  [{lastContacted: {comparison: 'notWithin', dayCount: 7}}, true],
])('evaluates %j as %s', (criteria, isMatch) => {
  const filter = {...EMPTY_AUDIENCE_FILTER, ...criteria};

  expect(matchesAudienceFilter(germanCustomer, filter, TEST_TIME)).toBe(isMatch);
});

it('treats a contact who was never contacted as not contacted recently', () => {
  const filter: AudienceFilter = {
    ...EMPTY_AUDIENCE_FILTER,
    lastContacted: {comparison: 'notWithin', dayCount: 30},
  };

  expect(matchesAudienceFilter(buildContact(), filter, TEST_TIME)).toBe(true);
});
