export * from './BaseTelephony';
export * from './HttpTelephony';
export * from './Telephony';
export * from './webhooks';
