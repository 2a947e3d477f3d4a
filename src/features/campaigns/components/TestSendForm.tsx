import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDatabase, useSendCommand} from '@core/data';
import {ClientError} from '@core/errors';
import {useRememberedValue, type RememberedValue} from '@core/preferences';
import {useWorkspaceSettings} from '@core/workspace';
import {e164Schema, formatPhone, normalizePhone} from '@domain';
import {useToast} from '@shared/components';
import {FormTextField, SubmitButton, useSchemaForm} from '@shared/forms';

const TEST_PHONE: RememberedValue<string> = {
  key: 'campaigns.testPhone',
  schema: z.string(),
  defaultValue: '',
};

interface TestSendFormProps {
  body: string;
  numberId: string | null;
  onSent: () => void;
}

/** Sends the previewed text as an ordinary one-to-one message. */
export function TestSendForm({body, numberId, onSent}: TestSendFormProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const {defaultCountry} = useWorkspaceSettings();
  const [lastPhone, setLastPhone] = useRememberedValue(TEST_PHONE);
  const phoneSchema = z.string().transform(text => normalizePhone(text, defaultCountry) ?? text);

  const form = useSchemaForm({
    schema: z.object({phone: phoneSchema.pipe(e164Schema)}),
    defaultValues: {phone: formatPhone(lastPhone)},
    onSubmit: async ({phone}) => {
      const messageId = database.createDocumentId();
      const {reason} = await sendCommand('sendMessage', {messageId, phone, numberId, body});
      if (reason) {
        throw new ClientError('campaignTestFailed', `Message ${messageId} failed: ${reason}`, {
          reason: t(`messages.reasons.${reason}`),
        });
      }
      setLastPhone(phone);
      onSent();
      toast.showSuccess(t('campaigns.test.sent', {phone: formatPhone(phone)}));
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        type="phone"
        label={t('campaigns.test.phone')}
        hint={t('campaigns.test.hint')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('campaigns.test.send')} />
    </>
  );
}
