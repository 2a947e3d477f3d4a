export * from './Services';
export * from './ServicesProvider';
