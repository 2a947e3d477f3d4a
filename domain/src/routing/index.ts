export * from './matchCallsToAgents';
export * from './queueEntry';
export * from './routeTarget';
export * from './routingTrigger';
