import {StackActions, useNavigation} from '@react-navigation/native';
import {pickBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDatabase, useSendCommand} from '@core/data';
import {DEFAULT_DIALER_SETTINGS, dialerSettingsSchema, type DialerSession} from '@domain';
import {useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';

const sessionFormSchema = dialerSettingsSchema.extend({
  leadListId: z.string().min(1, 'dialer.sessionEditor.leadListRequired'),
});

/** session is undefined for a new session. */
export function useSessionForm(session: DialerSession | undefined, initialLeadListId = '') {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const [sessionId] = useState(() => session?.id ?? database.createDocumentId());
  const [initialValues] = useState(
    session ?? {...DEFAULT_DIALER_SETTINGS, leadListId: initialLeadListId},
  );

  async function saveSession({leadListId, ...settings}: z.infer<typeof sessionFormSchema>) {
    if (session) {
      const changes = pickBy(settings, (value, key) => value !== initialValues[key]);
      await sendCommand('updateDialerSession', {sessionId, changes});
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    } else {
      await sendCommand('createDialerSession', {sessionId, leadListId, settings});
      navigation.dispatch(StackActions.replace('DialerSession', {sessionId}));
    }
  }

  return useSchemaForm({
    schema: sessionFormSchema,
    defaultValues: initialValues,
    onSubmit: saveSession,
  });
}

export type SessionForm = ReturnType<typeof useSessionForm>;
