import type {RouteLink} from '@core/registry';

/** Leads to the call's sheet in the live monitor. */
export function getLiveCallRoute(callId: string): RouteLink {
  return {name: 'Tabs', params: {screen: 'Calls', params: {segment: 'live', callId}}};
}
