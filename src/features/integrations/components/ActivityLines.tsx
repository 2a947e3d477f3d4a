import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {getLocalDate, type CrmDeal, type CrmNote, type CrmTicket} from '@domain';
import {Badge, Caption, Column, Row, Text} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDay, joinDetails} from '@shared/utils';

import {formatDealAmount, formatDealDetails} from '../services/formatDeal';

interface LineProps {
  /** Truncates the text. Unlimited by default. */
  lineCount?: number;
}

export function DealLine({deal, lineCount}: LineProps & {deal: CrmDeal}) {
  const today = getLocalDate(useNow(), useWorkspace().timezone);
  return (
    <Row>
      <Column flex={1} gap="xxs">
        <Text numberOfLines={lineCount}>{deal.title}</Text>
        <Caption>{formatDealDetails(deal, today)}</Caption>
      </Column>
      <Text weight="semibold" isTabular>
        {formatDealAmount(deal)}
      </Text>
    </Row>
  );
}

export function TicketLine({ticket, lineCount}: LineProps & {ticket: CrmTicket}) {
  const day = formatDay(ticket.updatedAt, useWorkspace().timezone, useNow());
  return (
    <Row>
      <Column flex={1} gap="xxs">
        <Text numberOfLines={lineCount}>{ticket.subject}</Text>
        <Caption>{day}</Caption>
      </Column>
      <Badge tone="primary" label={ticket.status} />
    </Row>
  );
}

export function NoteLine({note, lineCount}: LineProps & {note: CrmNote}) {
  const {t} = useTranslation();
  const byline = joinDetails(
    note.authorName,
    formatDay(note.createdAt, useWorkspace().timezone, useNow()),
  );
  return (
    <Column gap="xxs">
      {lineCount ? (
        <Text variant="caption" numberOfLines={lineCount}>
          {t('integrations.card.quote', {text: note.text.replace(/\s+/g, ' ')})}
        </Text>
      ) : (
        <Text selectable>{note.text}</Text>
      )}
      {lineCount !== 1 && <Caption>{byline}</Caption>}
    </Column>
  );
}
