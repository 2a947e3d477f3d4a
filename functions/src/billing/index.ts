import type {CommandHandler, ServerFeature} from '../server';
import {reconcilePlans} from './reconcilePlans';
import {syncPlan} from './syncPlan';

const getPlanCatalog: CommandHandler<'getPlanCatalog'> = async ({billing}) => billing.catalog;

const purchasePlan: CommandHandler<'purchasePlan'> = async (context, {planId}) => {
  await context.billing.purchase(context.workspaceId, planId);
  return syncPlan(context);
};

const restorePlan: CommandHandler<'restorePlan'> = async context => {
  await context.billing.restore(context.workspaceId);
  return syncPlan(context);
};

export const billingFeature: ServerFeature = {
  commandHandlers: {getPlanCatalog, purchasePlan, restorePlan},
  reconcileState: reconcilePlans,
};
