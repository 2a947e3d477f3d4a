import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CallbackRow, CallbackSheet, useCallbackNow, useOpenCallbacks} from '@features/callbacks';
import {ListGroup, Section} from '@shared/components';

import {useOpenCallsTab} from '../hooks/useOpenCallsTab';
import {isCallbackOverdue} from '../services/isCallbackOverdue';

const MAX_ROW_COUNT = 3;

/** Shows nothing while no callback is overdue. queueId limits it to one queue. */
export function OverdueCallbacksSection({queueId}: {queueId?: string}) {
  const {t} = useTranslation();
  const now = useCallbackNow();
  const openCallsTab = useOpenCallsTab();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const callbacks = (useOpenCallbacks().data ?? [])
    .filter(callback => queueId === undefined || callback.queueId === queueId)
    .filter(callback => isCallbackOverdue(callback, now));
  return (
    <>
      {callbacks.length > 0 && (
        <Section
          title={t('dashboard.overdueCallbacks')}
          count={callbacks.length}
          action={{label: t('common.seeAll'), onPress: () => openCallsTab('queue')}}>
          <ListGroup>
            {callbacks.slice(0, MAX_ROW_COUNT).map(callback => (
              <CallbackRow
                key={callback.id}
                callback={callback}
                onPress={() => setSelectedId(callback.id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <CallbackSheet callbackId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
}
