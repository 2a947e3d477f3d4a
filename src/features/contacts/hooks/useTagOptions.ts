import {union} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {SelectOption} from '@shared/components';

import {useContactTags} from './useContactTags';

/** A tag in selectedTags stays listed when no contact has it, so that it can be deselected. */
export function useTagOptions(selectedTags: readonly string[]): SelectOption<string>[] {
  const {t} = useTranslation();
  const {data: tags = []} = useContactTags();
  const contactCounts = new Map(tags.map(({name, contactCount}) => [name, contactCount]));
  return union([...contactCounts.keys()], selectedTags).map(tag => ({
    value: tag,
    label: tag,
    description: t('contacts.count', {count: contactCounts.get(tag) ?? 0}),
  }));
}
