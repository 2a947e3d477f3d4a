import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {getLocalDate, type CrmDeal, type CrmNote, type CrmTicket} from '@domain';
import {Badge, Caption, Column, Row, Text} from '@shared/components';
import {useIsSmallScreen, useNow} from '@shared/hooks';
import {formatDay, joinDetails} from '@shared/utils';

import {formatDealAmount, formatDealDetails} from '../services/formatDeal';

export function DealLine({deal}: {deal: CrmDeal}) {
  const today = getLocalDate(useNow(), useWorkspace().timezone);
  return (
    <Row>
      <Column flex={1} gap="xxs">
        <Text numberOfLines={2}>{deal.title}</Text>
        <Caption>{formatDealDetails(deal, today)}</Caption>
      </Column>
      <Text weight="semibold" isTabular>
        {formatDealAmount(deal)}
      </Text>
    </Row>
  );
}

export function TicketLine({ticket}: {ticket: CrmTicket}) {
  const day = formatDay(ticket.updatedAt, useWorkspace().timezone, useNow());
  return (
    <Row>
      <Column flex={1} gap="xxs">
        <Text numberOfLines={2}>{ticket.subject}</Text>
        <Caption>{day}</Caption>
      </Column>
      <Badge tone="primary" label={ticket.status} />
    </Row>
  );
}

export function NoteLine({note, isPreview}: {note: CrmNote; isPreview?: boolean}) {
  const {t} = useTranslation();
  const isSingleLine = useIsSmallScreen() && isPreview;
  const byline = joinDetails(
    note.authorName,
    formatDay(note.createdAt, useWorkspace().timezone, useNow()),
  );
  return (
    <Column gap="xxs">
      {isPreview ? (
        <Text variant="caption" numberOfLines={isSingleLine ? 1 : 2}>
          {t('integrations.card.quote', {text: note.text.replace(/\s+/g, ' ')})}
        </Text>
      ) : (
        <Text selectable>{note.text}</Text>
      )}
      {!isSingleLine && <Caption>{byline}</Caption>}
    </Column>
  );
}
