import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@shared/components';

/** For a sheet's header. Renders nothing for a customer who is not a contact. */
export function ViewContactButton({contactId}: {contactId: string | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    contactId !== null && (
      <IconButton
        icon="account-outline"
        variant="tinted"
        size={32}
        label={t('call.viewContact')}
        onPress={() => navigation.navigate('ContactDetail', {contactId})}
      />
    )
  );
}
