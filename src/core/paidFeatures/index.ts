export * from './PaidFeatureGate';
