import {useTranslation} from 'react-i18next';

import {combineResults, useSendCommand} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers} from '@core/workspace';
import {listSkills} from '@domain';
import {useDeleteTarget, useTargetDirectory} from '@features/routeTargets';
import {Button, Card, ErrorView, FormSkeleton, ListSkeleton, Section} from '@shared/components';
import {FormScreen, FormScreenFallback, FormTagInput, FormTextField} from '@shared/forms';

import {MemberSection} from '../components/MemberSection';
import {
  NumberSection,
  ServiceLevelSection,
  WaitingSection,
} from '../components/QueueSettingSections';
import {useQueueForm, type QueueFormOptions} from '../hooks/useQueueForm';

function QueueEditor(props: QueueFormOptions) {
  const {t} = useTranslation();
  const {queue, directory} = props;
  const sendCommand = useSendCommand();
  const form = useQueueForm(props);
  const title = queue?.name ?? t('queues.create');
  const {deleteTarget, isDeleting} = useDeleteTarget({
    name: title,
    message: t('queues.editor.deleteMessage'),
    sendDeleteCommand: () => sendCommand('deleteQueue', {queueId: form.queueId}),
  });

  return (
    <FormScreen
      form={{...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleting}}
      title={title}
      submitLabel={t(queue ? 'common.save' : 'queues.editor.create')}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          type="name"
          label={t('queues.editor.name')}
          placeholder={t('queues.editor.namePlaceholder')}
        />
        <FormTagInput
          control={form.control}
          name="requiredSkills"
          label={t('queues.editor.requiredSkills')}
          placeholder={t('queues.editor.requiredSkillsPlaceholder')}
          suggestions={listSkills(directory.users)}
        />
      </Card>
      <MemberSection form={form} users={directory.users} />
      {!queue && form.unassignedNumbers.length > 0 && <NumberSection form={form} />}
      <WaitingSection form={form} directory={directory} />
      <ServiceLevelSection form={form} />
      {queue && (
        <Button
          variant="dangerOutline"
          label={t('queues.editor.delete')}
          isLoading={isDeleting}
          onPress={deleteTarget}
        />
      )}
    </FormScreen>
  );
}

function QueueEditorSkeleton() {
  const {t} = useTranslation();
  return (
    <>
      <FormSkeleton fieldCount={2} />
      <Section title={t('queues.editor.members')}>
        <ListSkeleton rowCount={4} leading="avatar" />
      </Section>
    </>
  );
}

export function QueueEditorScreen({route}: RouteProps<'QueueEditor'>) {
  const {t} = useTranslation();
  const {queueId} = route.params;
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  const queue = query.data?.directory.queues.find(({id}) => id === queueId);
  if (query.data && (queue || !queueId)) {
    return <QueueEditor key={queueId} {...query.data} queue={queue} />;
  }
  return (
    <FormScreenFallback
      title={t(queueId ? 'routeTargets.types.queue' : 'queues.create')}
      query={query}
      skeleton={<QueueEditorSkeleton />}>
      <ErrorView error={{code: 'notFound'}} />
    </FormScreenFallback>
  );
}
