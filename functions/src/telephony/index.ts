export * from './BaseTelephony';
export * from './HttpTelephony';
export * from './retryCarrierRequest';
export * from './Telephony';
export * from './webhooks';
