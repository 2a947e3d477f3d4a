import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getFunctions} from 'firebase-admin/functions';
import {logger, setGlobalOptions} from 'firebase-functions';
import {defineJsonSecret, defineSecret, defineString} from 'firebase-functions/params';

import {signInConfigSchema} from './accounts/signInConfig';
import {ConfiguredBilling} from './billing/ConfiguredBilling';
import {createFunctions} from './createFunctions';
import {HttpsCrmTransport} from './integrations/engine/HttpsCrmTransport';
import {SmtpMailer} from './mail/SmtpMailer';
import {systemClock, type ServerDependencies} from './server';
import {CloudTasksTimerScheduler} from './server/CloudTasksTimerScheduler';
import {HttpTelephony} from './telephony';

const telephonyUrl = defineString('TELEPHONY_URL', {
  description: 'HTTPS address of the carrier gateway',
  input: {
    text: {
      validationRegex: '^https://',
      validationErrorMessage: 'TELEPHONY_URL must start with https://',
    },
  },
});
const telephonyApiKey = defineSecret('TELEPHONY_API_KEY');
const telephonyWebhookSecret = defineSecret('TELEPHONY_WEBHOOK_SECRET');
const billingConfig = defineString('BILLING_CONFIG', {
  description: 'JSON with contactEmail and plans, as in docs/workspace.md',
});
const signInConfig = defineJsonSecret('SIGN_IN_CONFIG');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of invitations and sign-in codes, such as Dialtide <no-reply@example.com>',
});

setGlobalOptions({secrets: [telephonyApiKey, telephonyWebhookSecret, smtpUrl, signInConfig]});
initializeApp();

function createProductionDependencies(): ServerDependencies {
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    clock: systemClock,
    logger,
    crmTransport: new HttpsCrmTransport(),
    billing: new ConfiguredBilling(billingConfig.value()),
    mailer: new SmtpMailer({url: smtpUrl.value(), from: mailFrom.value()}, logger),
    getSignInConfig: () => signInConfigSchema.parse(signInConfig.value()),
    telephony: new HttpTelephony({
      url: telephonyUrl.value(),
      apiKey: telephonyApiKey.value(),
      webhookSecret: telephonyWebhookSecret.value(),
    }),
    timerScheduler: new CloudTasksTimerScheduler(
      name => getFunctions().taskQueue(name),
      systemClock,
    ),
  };
}

export const {
  applyRequestedStatus,
  applyWrapUp,
  executeBulkCommand,
  executeCommand,
  handleTelephonyWebhook,
  reconcileState,
  runBulkTimer,
  runTimer,
} = createFunctions(createProductionDependencies);
