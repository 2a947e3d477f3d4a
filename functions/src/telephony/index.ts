export * from './BaseTelephony';
export * from './Telephony';
export * from './webhooks';
