import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getFunctions} from 'firebase-admin/functions';
import {logger, setGlobalOptions} from 'firebase-functions';
import {defineSecret, defineString} from 'firebase-functions/params';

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
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of invitations and sign-in codes, such as Dialtide <no-reply@example.com>',
});

setGlobalOptions({secrets: [telephonyApiKey, telephonyWebhookSecret, smtpUrl]});
initializeApp();

function createProductionDependencies(): ServerDependencies {
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    clock: systemClock,
    logger,
    crmTransport: new HttpsCrmTransport(),
    mailer: new SmtpMailer({url: smtpUrl.value(), from: mailFrom.value()}, logger),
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
