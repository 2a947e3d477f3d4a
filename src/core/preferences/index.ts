export {NOTIFICATION_KINDS, type NotificationKind, type Preferences} from '@core/store';

export * from './usePreferences';
export * from './useRememberedValue';
