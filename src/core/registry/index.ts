export type * from './AppFeature';
export * from './FeatureSlot';
export * from './routes';
export * from './useFeatures';
export * from './SegmentedTabScreen';
