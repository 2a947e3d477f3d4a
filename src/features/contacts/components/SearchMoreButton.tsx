import {useTranslation} from 'react-i18next';

import {LinkButton} from '@shared/components';

import type {ContactSearch} from '../hooks/useContactSearch';

export function SearchMoreButton({search}: {search: ContactSearch}) {
  const {t} = useTranslation();
  return (
    search.isIncomplete && (
      <LinkButton align="center" label={t('contacts.searchMore')} onPress={search.loadMore} />
    )
  );
}
