import {compact} from 'es-toolkit';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {getCrmSystemInfo, type CrmRecord, type CrmSystem} from '@domain';
import {Caption, Card, Column, Divider, Icon, Row, Text} from '@shared/components';
import {useDisclosure, useIsSmallScreen} from '@shared/hooks';

import {DealLine, NoteLine, TicketLine} from './ActivityLines';
import {CrmRecordSheet} from './CrmRecordSheet';

export interface CrmCardOptions {
  /** Use "inset" inside another card. */
  variant?: ComponentProps<typeof Card>['variant'];
  /** The name that the screen already shows, which the card does not repeat. */
  contactName?: string | null;
}

interface CrmRecordCardProps extends CrmCardOptions {
  system: CrmSystem;
  phone: string;
  record: CrmRecord;
}

/** Shows the newest deal or ticket and the newest note. A press opens the rest. */
export function CrmRecordCard({system, phone, record, variant, contactName}: CrmRecordCardProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const systemName = getCrmSystemInfo(system).name;
  const {
    name,
    company,
    email,
    deals: [deal],
    tickets: [ticket],
    notes: [note],
  } = record;
  const [title = name, subtitle] = compact([
    name !== contactName && name,
    company,
    !deal && !ticket && email,
  ]);
  // With single lines, the card fits above the call controls of a small phone.
  const lineCount = useIsSmallScreen() && variant !== 'inset' ? 1 : 2;

  return (
    <>
      <Card
        variant={variant}
        padding={variant === 'inset' ? 'md' : 'lg'}
        gap="sm"
        onPress={sheet.open}>
        <Row gap="xs">
          <Column flex={1} gap="xxs">
            <Text variant="title" numberOfLines={lineCount}>
              {title ?? t('integrations.card.unnamed')}
            </Text>
            {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
          </Column>
          <Caption>{systemName}</Caption>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </Row>
        {record.isActivityMissing && (
          <Text variant="caption" color="warning">
            {t('integrations.card.activityMissing')}
          </Text>
        )}
        {deal && <DealLine deal={deal} lineCount={lineCount} />}
        {ticket && <TicketLine ticket={ticket} lineCount={lineCount} />}
        {note && (
          <>
            <Divider />
            <NoteLine note={note} lineCount={lineCount} />
          </>
        )}
      </Card>
      <CrmRecordSheet
        systemName={systemName}
        phone={phone}
        record={record}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
