export * from './PaidFeatureGate';
export * from './usePlanAction';
