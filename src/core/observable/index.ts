export * from './Emitter';
export * from './ObservableValue';
export * from './useObservable';
