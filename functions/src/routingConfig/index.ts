export * from './changeRoutingConfig';
export * from './loadRoutingConfig';
export * from './targetAssertions';
