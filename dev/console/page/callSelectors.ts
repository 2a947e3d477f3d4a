import type {CallParty, LiveCall} from '../consoleApi';

export function listParties({customer, members}: LiveCall): CallParty[] {
  return [customer, ...members];
}

export function findParty(call: LiveCall, legId: string | null): CallParty | undefined {
  return listParties(call).find(({leg}) => leg.legId === legId);
}

export function isRingingCustomer({customer: {leg}}: LiveCall): boolean {
  return leg.kind === 'outgoing' && leg.state === 'ringing';
}
