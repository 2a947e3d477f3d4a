import type {CrmDeal, CrmNote} from '@domain';

export const SAMPLE_DEAL: CrmDeal = {
  title: 'Annual plan',
  stage: 'Negotiation',
  amount: 18400,
  currency: 'EUR',
  closeDate: '2027-01-28',
};

export const SAMPLE_NOTE: CrmNote = {
  text: 'Wants pricing & terms',
  authorName: 'Tom Becker',
  createdAt: Date.parse('2027-01-11T09:00:00Z'),
};
