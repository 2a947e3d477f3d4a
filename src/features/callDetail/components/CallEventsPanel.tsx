import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import type {Call} from '@domain';
import {Card, DetailRow, ListGroup, Section, Timeline} from '@shared/components';

import {listMetadataRows} from '../services/callMetadata';
import {describeCallEvents} from '../services/describeCallEvents';

export function CallEventsPanel({call}: {call: Call}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  return (
    <>
      <Card>
        <Timeline items={describeCallEvents(call)} />
      </Card>
      <Section title={t('callDetail.details.title')}>
        <ListGroup>
          {listMetadataRows(call, timezone).map(row => (
            <DetailRow key={row.label} {...row} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
