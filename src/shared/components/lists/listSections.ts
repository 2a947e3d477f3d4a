import {groupBy} from 'es-toolkit';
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

/** Returns one section per calendar day in timezone, keeping the order of items. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTime: (item: Item) => EpochMs,
  timezone: string,
  now: EpochMs,
): ListSection<Item>[] {
  const itemsByDay = groupBy(items, item => formatDay(getTime(item), timezone, now));
  return Object.entries(itemsByDay).map(([title, dayItems]) => ({title, items: dayItems}));
}
