import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import type {LeadList} from '@domain';
import {Banner, Card, FormSkeleton, ListSkeleton} from '@shared/components';
import {FormScreen, FormScreenFallback, FormTextField} from '@shared/forms';

import {LeadSourceFields} from '../components/LeadSourceFields';
import {useLeadListForm} from '../hooks/useLeadListForm';

function LeadListEditor({leadList, tag}: {leadList?: LeadList; tag?: string}) {
  const {t} = useTranslation();
  const form = useLeadListForm(leadList, tag);
  const {data: session} = useDocument('dialerSessions', leadList?.latestSessionId);

  return (
    <FormScreen
      form={form}
      title={t(leadList ? 'dialer.lists.editTitle' : 'dialer.lists.create')}
      submitLabel={t(leadList ? 'common.save' : 'dialer.lists.submit')}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          type="name"
          label={t('dialer.lists.name')}
          placeholder={t('dialer.lists.namePlaceholder')}
        />
      </Card>
      {session && session.state !== 'finished' ? (
        <Banner icon="lock-outline" message={t('dialer.lists.membersLocked')} />
      ) : (
        <LeadSourceFields form={form} />
      )}
    </FormScreen>
  );
}

export function LeadListEditorScreen({route}: RouteProps<'LeadListEditor'>) {
  const {t} = useTranslation();
  const {leadListId, tag} = route.params;
  const query = useDocument('leadLists', leadListId);
  if (query.data || !leadListId) {
    return <LeadListEditor key={leadListId} leadList={query.data ?? undefined} tag={tag} />;
  }
  return (
    <FormScreenFallback
      title={t('dialer.lists.editTitle')}
      query={query}
      skeleton={
        <>
          <FormSkeleton fieldCount={1} />
          <ListSkeleton rowCount={3} />
        </>
      }
    />
  );
}
