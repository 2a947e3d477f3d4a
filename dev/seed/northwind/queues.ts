import {buildQueue} from '../../builders/workspace';

export const SALES_QUEUE = buildQueue({
  id: 'sales',
  name: 'Sales',
  priority: 4,
  memberIds: ['tom', 'chloe', 'diego', 'grace', 'isla'],
});

export const SUPPORT_QUEUE = buildQueue({
  id: 'support',
  name: 'Support',
  memberIds: ['maya', 'tom', 'ben', 'chloe', 'emma', 'felix', 'hiro', 'isla', 'ravi'],
});

export const BILLING_QUEUE = buildQueue({
  id: 'billing',
  name: 'Billing',
  maxWaitSeconds: 90,
  memberIds: ['maya', 'emma', 'ravi'],
});

/** Its members are all test logins, and no simulated caller enters it. */
export const RETURNS_QUEUE = buildQueue({
  id: 'returns',
  name: 'Returns',
  maxWaitSeconds: 30,
  callbackEnabled: true,
  memberIds: ['maya', 'tom'],
});

export const NORTHWIND_QUEUES = [SALES_QUEUE, SUPPORT_QUEUE, BILLING_QUEUE, RETURNS_QUEUE];
