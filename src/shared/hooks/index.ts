export * from './clock';
export * from './useDebouncedValue';
export * from './useDisclosure';
export * from './useEasedValue';
export * from './useIsScreenFocused';
export * from './useIsSmallScreen';
export * from './useReduceMotion';
export * from './useVisibleItems';
