export * from './Telephony';
