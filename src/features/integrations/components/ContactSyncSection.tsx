import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useWorkspace} from '@core/workspace';
import type {Integration} from '@domain';
import {DetailRow, ListGroup, Section} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatCount, formatDayAndTime} from '@shared/utils';

export function ContactSyncSection({integration}: {integration: Integration}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const {execute, isPending} = useCommand('syncIntegration');
  const {system, error, syncProgress, lastSyncAt, lastSyncCounts} = integration;
  const isSyncing = syncProgress !== null && !error;

  return (
    <Section
      title={t('integrations.detail.sync')}
      action={{
        label: t('integrations.detail.syncNow'),
        isLoading: isPending,
        onPress: () => execute({system}),
      }}>
      <ListGroup>
        {syncProgress && (isSyncing || syncProgress.contactCount > 0) && (
          <DetailRow
            label={
              isSyncing ? t('integrations.states.syncing') : t('integrations.detail.syncPaused')
            }
            value={t('integrations.detail.syncProgress', {count: syncProgress.contactCount})}
          />
        )}
        <DetailRow
          label={t('integrations.detail.lastSync')}
          value={
            lastSyncAt
              ? formatDayAndTime(lastSyncAt, timezone, now)
              : t('integrations.detail.neverSynced')
          }
        />
        <DetailRow
          label={t('integrations.detail.contactCount')}
          value={formatCount(lastSyncCounts?.contactCount ?? null)}
        />
        <DetailRow
          label={t('integrations.detail.skippedCount')}
          value={formatCount(lastSyncCounts?.skippedCount ?? null)}
        />
      </ListGroup>
    </Section>
  );
}
