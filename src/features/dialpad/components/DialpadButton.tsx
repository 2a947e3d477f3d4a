import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@core/data';
import {FloatingActionButton} from '@shared/components';

export function DialpadButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <FloatingActionButton
      icon="dialpad"
      label={t('dialpad.open')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Dialpad')}
    />
  );
}
