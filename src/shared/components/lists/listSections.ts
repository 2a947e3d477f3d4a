import {DateTime} from 'luxon';
import type {ReactNode} from 'react';

import type {EpochMs} from '@domain';
import {formatDay} from '@shared/utils';

import type {SectionHeaderProps} from '../layout/Section';

export interface ListSection<Item> extends Partial<SectionHeaderProps> {
  items: readonly Item[];
  /** Shown in place of rows when items is empty. Without it, an empty section is omitted. */
  placeholder?: ReactNode;
}

export type ListEntry<Item> = {key: string} & (
  | {type: 'header'; header: SectionHeaderProps}
  | {type: 'placeholder'; placeholder: ReactNode}
  | {type: 'row'; item: Item; isFirst: boolean; isLast: boolean}
);

export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({title, count, action, items, placeholder}, sectionIndex) => {
    const sectionKey = title ?? sectionIndex;
    const entries = items.map<ListEntry<Item>>((item, index) => ({
      type: 'row',
      key: `row:${sectionKey}:${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    if (entries.length === 0 && placeholder) {
      entries.push({type: 'placeholder', key: `placeholder:${sectionKey}`, placeholder});
    }
    if (entries.length > 0 && title) {
      entries.unshift({type: 'header', key: `header:${title}`, header: {title, count, action}});
    }
    return entries;
  });
}

/**
 * Splits items, which must be ordered by time, into one section per calendar day in timezone.
 * Converts zones once per day instead of once per item, because Intl calls are slow.
 */
export function groupByDay<Item>(
  items: readonly Item[],
  getTime: (item: Item) => EpochMs,
  timezone: string,
  now: EpochMs,
): ListSection<Item>[] {
  const days: {startAt: EpochMs; endAt: EpochMs; items: Item[]}[] = [];
  for (const item of items) {
    const at = getTime(item);
    const day = days[days.length - 1];
    if (!day || at < day.startAt || at > day.endAt) {
      const localTime = DateTime.fromMillis(at, {zone: timezone});
      days.push({
        startAt: localTime.startOf('day').toMillis(),
        endAt: localTime.endOf('day').toMillis(),
        items: [item],
      });
    } else {
      day.items.push(item);
    }
  }
  return days.map(day => ({title: formatDay(day.startAt, timezone, now), items: day.items}));
}
