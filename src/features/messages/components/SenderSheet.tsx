import {useTranslation} from 'react-i18next';

import {formatPhone} from '@domain';
import {CountryFlag, EmptyView, OptionSheet} from '@shared/components';
import {getCountryName, joinDetails} from '@shared/utils';

import {useSmsSenders} from '../hooks/useSmsSenders';

interface SenderSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: string | null;
  onChange: (numberId: string) => void;
}

export function SenderSheet(props: SenderSheetProps) {
  const {t} = useTranslation();
  const options = (useSmsSenders().data ?? []).map(({id, e164, country, locality}) => ({
    value: id,
    label: formatPhone(e164),
    description: joinDetails(locality, getCountryName(country)),
    leading: <CountryFlag country={country} />,
  }));
  return (
    <OptionSheet
      {...props}
      title={t('messages.sender.title')}
      options={options}
      empty={
        <EmptyView
          isCompact
          illustration="numbers"
          title={t('messages.sender.noneTitle')}
          message={t('messages.sender.noneForAdmin')}
        />
      }
    />
  );
}
