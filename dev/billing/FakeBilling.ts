import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

import {CommandError, planSchema, type Plan, type PlanCatalog, type PlanOffer} from '@domain';
import type {Billing} from '@functions/billing/Billing';
import {loadPlan} from '@functions/server';

import {buildPlan} from '../builders/workspace';

const PLAN_OFFERS: PlanOffer[] = [
  {
    id: 'starter',
    name: 'Starter',
    features: [],
    limits: {seatCount: 10, numberCount: 5, dailyCallCount: 500, dailyMessageCount: 1000},
    monthlyPrice: {minorUnits: 4900, currency: 'USD'},
  },
  {
    id: 'growth',
    name: 'Growth',
    features: ['campaigns', 'integrations', 'monitoring'],
    limits: {seatCount: 50, numberCount: 25, dailyCallCount: 5000, dailyMessageCount: 25_000},
    monthlyPrice: {minorUnits: 24_900, currency: 'USD'},
  },
  {...buildPlan(), monthlyPrice: {minorUnits: 89_900, currency: 'USD'}},
];

/** Accepts every purchase, and stores it in Firestore so that all emulator workers share it. */
export class FakeBilling implements Billing {
  readonly catalog: PlanCatalog = {offers: PLAN_OFFERS, contactEmail: null};

  constructor(private readonly firestore: Firestore) {}

  /** A workspace without a purchase keeps the plan that it was created or seeded with. */
  async getPlan(workspaceId: string): Promise<Plan> {
    const snapshot = await this.getPurchaseRef(workspaceId).get();
    return snapshot.data() ?? loadPlan({firestore: this.firestore, workspaceId});
  }

  async purchase(workspaceId: string, planId: string): Promise<Plan> {
    const offer = PLAN_OFFERS.find(({id}) => id === planId);
    if (!offer) {
      throw new CommandError('notFound', `No offer has planId ${planId}`);
    }
    const plan = planSchema.parse(offer);
    await this.getPurchaseRef(workspaceId).set(plan);
    return plan;
  }

  restore(workspaceId: string): Promise<Plan> {
    return this.getPlan(workspaceId);
  }

  private getPurchaseRef(workspaceId: string) {
    return this.firestore.collection('devPurchases').doc(workspaceId) as DocumentReference<Plan>;
  }
}
