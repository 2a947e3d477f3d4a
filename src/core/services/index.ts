export * from './Services';
export * from './ServicesProvider';
export * from './useCopyText';
