import {useTranslation} from 'react-i18next';

import {CRM_CATEGORIES, CRM_SYSTEM_IDS} from '@domain';
import {Chip, ChipRow, SearchField} from '@shared/components';

import type {CatalogFilter} from '../services/groupCatalog';

interface CatalogToolbarProps {
  filter: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export function CatalogToolbar({filter, onChange}: CatalogToolbarProps) {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        value={filter.searchText}
        onChangeText={searchText => onChange({...filter, searchText})}
        placeholder={t('integrations.catalog.search', {count: CRM_SYSTEM_IDS.length})}
      />
      <ChipRow isScrollable>
        {[null, ...CRM_CATEGORIES].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={category ? t(`integrations.categories.${category}`) : t('common.all')}
            isSelected={category === filter.category}
            onPress={() => onChange({...filter, category})}
          />
        ))}
      </ChipRow>
    </>
  );
}
