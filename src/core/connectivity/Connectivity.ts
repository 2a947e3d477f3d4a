import type {Observable} from '@core/observable';

export interface Connectivity {
  /** Whether the device has a network connection. True until the system reports otherwise. */
  readonly isOnline: Observable<boolean>;
}
