import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useServices} from '@core/services';
import {formatPhone, type CrmRecord} from '@domain';
import {Button, Card, DetailRow, ListGroup, Section, Sheet} from '@shared/components';

import {DealLine, NoteLine, TicketLine} from './ActivityLines';

interface CrmRecordSheetProps {
  systemName: string;
  phone: string;
  record: CrmRecord;
  isOpen: boolean;
  onClose: () => void;
}

function ActivitySection({title, children}: {title: string; children: ReactNode[]}) {
  return (
    children.length > 0 && (
      <Section title={title}>
        <Card variant="outlined">{children}</Card>
      </Section>
    )
  );
}

export function CrmRecordSheet({systemName, phone, record, ...sheetProps}: CrmRecordSheetProps) {
  const {t} = useTranslation();
  const {device} = useServices();
  const openAction = useAsyncAction((recordUrl: string) => device.openUrl(recordUrl));
  const {name, company, email, url, deals, tickets, notes} = record;
  return (
    <Sheet
      {...sheetProps}
      title={name ?? t('integrations.card.unnamed')}
      subtitle={company ?? systemName}
      footer={
        url ? (
          <Button
            variant="tinted"
            icon="open-in-new"
            label={t('integrations.card.open', {name: systemName})}
            onPress={() => openAction.execute(url)}
          />
        ) : null
      }>
      <ListGroup variant="outlined">
        <DetailRow label={t('integrations.card.phone')} value={formatPhone(phone)} />
        {email ? <DetailRow label={t('integrations.card.email')} value={email} /> : null}
      </ListGroup>
      <ActivitySection title={t('integrations.card.deals')}>
        {deals.map((deal, index) => (
          <DealLine key={index} deal={deal} />
        ))}
      </ActivitySection>
      <ActivitySection title={t('integrations.card.tickets')}>
        {tickets.map((ticket, index) => (
          <TicketLine key={index} ticket={ticket} />
        ))}
      </ActivitySection>
      <ActivitySection title={t('integrations.card.notes')}>
        {notes.map((note, index) => (
          <NoteLine key={index} note={note} />
        ))}
      </ActivitySection>
    </Sheet>
  );
}
