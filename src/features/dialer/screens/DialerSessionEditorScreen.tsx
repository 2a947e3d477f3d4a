import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {DialerSession, LeadList} from '@domain';
import {
  ErrorView,
  FormSkeleton,
  ListGroup,
  QueryView,
  Screen,
  useDiscardGuard,
} from '@shared/components';
import {FormOptionPicker, SubmitButton} from '@shared/forms';

import {SessionSettingFields} from '../components/SessionSettingFields';
import {useLeadLists, useOpenSessions} from '../hooks/dialerQueries';
import {useSessionForm} from '../hooks/useSessionForm';
import {LEAD_LIST_ICON} from '../services/dialerStyles';

interface SessionEditorProps {
  /** Undefined for a new session. */
  session: DialerSession | undefined;
  leadListId: string | undefined;
  leadLists: LeadList[];
  openSessions: DialerSession[];
}

function SessionEditor({session, leadListId, leadLists, openSessions}: SessionEditorProps) {
  const {t} = useTranslation();
  const form = useSessionForm(session, leadListId);
  useDiscardGuard(form.hasUnsavedChanges);

  const listOptions = leadLists.map(({id, name, contactIds}) => {
    const isDisabled = openSessions.some(openSession => openSession.leadListId === id);
    const description = isDisabled
      ? t('dialer.sessionEditor.listInUse')
      : t('dialer.lists.contactCount', {count: contactIds.length});
    return {value: id, label: name, description, isDisabled};
  });

  return (
    <Screen
      title={t(session ? 'dialer.sessionEditor.editTitle' : 'dialer.sessionEditor.create')}
      backButton="close"
      footer={
        <SubmitButton
          form={form}
          label={t(session ? 'common.save' : 'dialer.sessionEditor.submit')}
        />
      }>
      {!session && (
        <ListGroup>
          <FormOptionPicker
            control={form.control}
            name="leadListId"
            variant="row"
            icon={LEAD_LIST_ICON}
            label={t('dialer.sessionEditor.leadList')}
            options={listOptions}
          />
        </ListGroup>
      )}
      <SessionSettingFields control={form.control} />
    </Screen>
  );
}

export function DialerSessionEditorScreen({route}: RouteProps<'DialerSessionEditor'>) {
  const {t} = useTranslation();
  const {sessionId, leadListId} = route.params;
  const query = combineResults({leadLists: useLeadLists(), openSessions: useOpenSessions()});
  const session = query.data?.openSessions.find(({id}) => id === sessionId);
  if (query.data && (session || !sessionId)) {
    return (
      <SessionEditor key={sessionId} {...query.data} session={session} leadListId={leadListId} />
    );
  }
  return (
    <Screen title={t('dialer.sessionEditor.editTitle')} backButton="close">
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => <ErrorView error={{code: 'dialerSessionFinished'}} />}
      </QueryView>
    </Screen>
  );
}
