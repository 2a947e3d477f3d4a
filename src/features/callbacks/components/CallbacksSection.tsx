import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenRoute} from '@core/registry';
import {useCurrentUser} from '@core/workspace';
import {getCallbackClaimBlock, isCallbackAssignedTo} from '@domain';
import {ErrorCard, ListGroup, ListSkeleton, QueryView, Section} from '@shared/components';

import {CallbackRow, NoCallbacksRow} from './CallbackRow';
import {CallbackSheet} from './CallbackSheet';
import {useCallbackNow, useOpenCallbacks} from '../hooks/useOpenCallbacks';

const MAX_ROW_COUNT = 3;

/** The user's next callbacks, for Home. Those that they can claim come first. */
export function CallbacksSection() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const now = useCallbackNow();
  const openRoute = useOpenRoute();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useOpenCallbacks();
  const data =
    query.data &&
    sortBy(
      query.data.filter(callback => isCallbackAssignedTo(callback, user, now)),
      [callback => getCallbackClaimBlock(callback, user, now) !== null],
    );

  return (
    <Section
      title={t('callbacks.title')}
      count={data?.length || undefined}
      action={{
        label: t('common.seeAll'),
        onPress: () =>
          openRoute({name: 'Tabs', params: {screen: 'Calls', params: {segment: 'queue'}}}),
      }}>
      <QueryView
        query={{...query, data}}
        skeleton={<ListSkeleton rowCount={2} leading="avatar" />}
        ErrorComponent={ErrorCard}
        isCompact>
        {callbacks => (
          <ListGroup>
            {callbacks.slice(0, MAX_ROW_COUNT).map(callback => (
              <CallbackRow
                key={callback.id}
                callback={callback}
                onPress={() => setSelectedId(callback.id)}
              />
            ))}
            {callbacks.length === 0 && <NoCallbacksRow />}
          </ListGroup>
        )}
      </QueryView>
      <CallbackSheet callbackId={selectedId} onClose={() => setSelectedId(null)} />
    </Section>
  );
}
