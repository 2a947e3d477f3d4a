import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDatabase} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import type {Disposition} from '@domain';
import {FloatingActionButton, Screen, Section} from '@shared/components';

import {DispositionList} from '../components/DispositionList';
import {DispositionSheet} from '../components/DispositionSheet';

export function DispositionsScreen() {
  const {t} = useTranslation();
  const database = useDatabase();
  const {dispositions} = useWorkspaceSettings();
  const [archived, active] = partition(dispositions, ({isArchived}) => isArchived);
  const [editedDisposition, setEditedDisposition] = useState<Disposition | null>(null);

  function createDisposition() {
    setEditedDisposition({
      id: database.createDocumentId(),
      label: '',
      isConversion: false,
      isArchived: false,
    });
  }

  return (
    <Screen
      title={t('workspace.dispositions.title')}
      floatingAction={
        <FloatingActionButton
          icon="plus"
          label={t('workspace.dispositions.create')}
          onPress={createDisposition}
        />
      }>
      <Section
        title={t('workspace.dispositions.active')}
        hint={t('workspace.dispositions.activeHint')}>
        <DispositionList dispositions={active} onEdit={setEditedDisposition} />
      </Section>
      {archived.length > 0 && (
        <Section
          title={t('workspace.dispositions.archived')}
          hint={t('workspace.dispositions.archivedHint')}>
          <DispositionList dispositions={archived} onEdit={setEditedDisposition} />
        </Section>
      )}
      {editedDisposition && (
        <DispositionSheet
          disposition={editedDisposition}
          onClosed={() => setEditedDisposition(null)}
        />
      )}
    </Screen>
  );
}
