import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import {useSendCommand} from '@core/data';
import {openWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import {newWorkspaceSchema, TRIAL_PLAN} from '@domain';
import {Card, Headline, ListGroup, ListRow} from '@shared/components';
import {
  FormCountryPicker,
  FormScreen,
  FormTextField,
  FormTimezonePicker,
  useSchemaForm,
} from '@shared/forms';
import {getDeviceTimezone} from '@shared/utils';

import {getTimezoneCountry} from '../services/getTimezoneCountry';

const FALLBACK_COUNTRY = 'US';

export function CreateWorkspaceScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sendCommand = useSendCommand();
  const {database} = useBackend();
  const [requestId] = useState(() => database.createDocumentId());
  const timezone = getDeviceTimezone();
  const form = useSchemaForm({
    schema: newWorkspaceSchema,
    defaultValues: {
      name: '',
      timezone,
      defaultCountry: getTimezoneCountry(timezone) ?? FALLBACK_COUNTRY,
    },
    onSubmit: async values => {
      const {workspaceId} = await sendCommand('createWorkspace', {...values, requestId});
      await dispatch(openWorkspace(workspaceId));
    },
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={t('workspace.create.title')}
      submitLabel={t('workspace.create.submit')}>
      <Headline title={t('workspace.create.headline')} />
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          autoCapitalize="words"
          label={t('workspace.name')}
          hint={t('workspace.create.nameHint')}
        />
        <FormTimezonePicker
          control={control}
          name="timezone"
          label={t('workspace.timezone')}
          hint={t('workspace.create.timezoneHint')}
        />
        <FormCountryPicker
          control={control}
          name="defaultCountry"
          label={t('workspace.country')}
          hint={t('workspace.create.countryHint')}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="star-four-points-outline"
          title={t('workspace.create.trialTitle')}
          subtitle={t('workspace.create.trialMessage', TRIAL_PLAN.limits)}
        />
      </ListGroup>
    </FormScreen>
  );
}
