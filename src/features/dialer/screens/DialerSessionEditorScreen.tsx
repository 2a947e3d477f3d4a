import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {DialerSession, LeadList} from '@domain';
import {ErrorView, FormSkeleton, ListGroup, ListSkeleton} from '@shared/components';
import {FormOptionPicker, FormScreen, FormScreenFallback} from '@shared/forms';

import {SessionSettingFields} from '../components/SessionSettingFields';
import {useLeadLists, useOpenSessions} from '../hooks/dialerQueries';
import {useSessionForm} from '../hooks/useSessionForm';
import {LEAD_LIST_ICON} from '../services/dialerStyles';

interface SessionEditorProps {
  title: string;
  /** Undefined for a new session. */
  session: DialerSession | undefined;
  leadListId: string | undefined;
  leadLists: LeadList[];
  openSessions: DialerSession[];
}

function SessionEditor({title, session, leadListId, leadLists, openSessions}: SessionEditorProps) {
  const {t} = useTranslation();
  const form = useSessionForm(session, leadListId);

  const listOptions = leadLists.map(({id, name, contactIds}) => {
    const isDisabled = openSessions.some(openSession => openSession.leadListId === id);
    const description = isDisabled
      ? t('dialer.sessionEditor.listInUse')
      : t('contacts.count', {count: contactIds.length});
    return {value: id, label: name, description, isDisabled};
  });

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t(session ? 'common.save' : 'dialer.sessionEditor.submit')}>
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
    </FormScreen>
  );
}

export function DialerSessionEditorScreen({route}: RouteProps<'DialerSessionEditor'>) {
  const {t} = useTranslation();
  const {sessionId, leadListId} = route.params;
  const query = combineResults({leadLists: useLeadLists(), openSessions: useOpenSessions()});
  const session = query.data?.openSessions.find(({id}) => id === sessionId);
  const title = t(sessionId ? 'dialer.sessionEditor.editTitle' : 'dialer.sessionEditor.create');
  if (query.data && (session || !sessionId)) {
    return (
      <SessionEditor
        key={sessionId}
        {...query.data}
        title={title}
        session={session}
        leadListId={leadListId}
      />
    );
  }
  return (
    <FormScreenFallback
      title={title}
      query={query}
      skeleton={
        <>
          <ListSkeleton rowCount={2} />
          <FormSkeleton fieldCount={2} />
        </>
      }>
      <ErrorView error={{code: 'dialerSessionFinished'}} />
    </FormScreenFallback>
  );
}
