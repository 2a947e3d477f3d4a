export interface CallObserver {}
