import {useTranslation} from 'react-i18next';

import {Chip, ChipRow} from '@shared/components';
import {formatCount, joinDetails} from '@shared/utils';

import type {InboxFilter} from '../hooks/useInbox';

interface InboxFilterChipsProps {
  value: InboxFilter;
  onChange: (filter: InboxFilter) => void;
  unreadCount: number;
  reviewCount: number;
}

export function InboxFilterChips({
  value,
  onChange,
  unreadCount,
  reviewCount,
}: InboxFilterChipsProps) {
  const {t} = useTranslation();

  function renderChip(filter: InboxFilter, count = 0) {
    return (
      <Chip
        role="radio"
        label={joinDetails(t(`messages.inbox.filters.${filter}`), count > 0 && formatCount(count))}
        isSelected={filter === value}
        onPress={() => onChange(filter)}
      />
    );
  }

  return (
    <ChipRow isScrollable>
      {renderChip('all')}
      {renderChip('unread', unreadCount)}
      {(reviewCount > 0 || value === 'review') && renderChip('review', reviewCount)}
    </ChipRow>
  );
}
