import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CountBadge, IconButton} from '@shared/components';

import {useVoicemails} from '../hooks/useVoicemails';

export function VoicemailButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useVoicemails({isHandled: false}).data?.length ?? 0;
  return (
    <View>
      <IconButton
        icon="voicemail"
        label={count > 0 ? t('voicemail.openWithCount', {count}) : t('voicemail.title')}
        onPress={() => navigation.navigate('Voicemails')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} tone="danger" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});
