import {BILLING_QUEUE, SALES_QUEUE, SUPPORT_QUEUE} from './queues';
import {buildIvrTree} from '../../builders/calls';

export const MAIN_IVR_ID = 'main';

export const MAIN_IVR_TREE = buildIvrTree(
  {
    id: 'root',
    name: 'Main menu',
    prompt: 'Welcome to Northwind. For sales press 1, for support 2, for billing 3.',
    options: [
      {digit: '1', target: {type: 'queue', id: SALES_QUEUE.id, skill: null}},
      {digit: '2', target: {type: 'queue', id: SUPPORT_QUEUE.id, skill: null}},
      {digit: '3', target: {type: 'node', id: 'billing'}},
    ],
    timeoutTarget: {type: 'voicemail'},
  },
  {
    id: 'billing',
    name: 'Billing menu',
    prompt: 'For invoices and payments press 1. To speak to us in German press 2.',
    options: [
      {digit: '1', target: {type: 'queue', id: BILLING_QUEUE.id, skill: null}},
      {digit: '2', target: {type: 'queue', id: BILLING_QUEUE.id, skill: 'German'}},
    ],
    timeoutTarget: {type: 'queue', id: BILLING_QUEUE.id, skill: null},
  },
);
