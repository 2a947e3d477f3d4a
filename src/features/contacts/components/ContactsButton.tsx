import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@shared/components';

export function ContactsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="account-box-outline"
      label={t('contacts.title')}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
