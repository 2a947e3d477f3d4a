import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useHasRole} from '@core/session';
import {formatPhone} from '@domain';
import {Banner, Select} from '@shared/components';
import {getCountryFlag, getCountryName} from '@shared/utils';

import type {CallerIdState} from '../hooks/useCallerId';

function NoNumberBanner({isPending}: {isPending: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canBuy = useHasRole('admin');

  if (isPending) {
    return (
      <Banner
        icon="timer-sand"
        title={t('dialpad.pendingNumber.title')}
        message={t('dialpad.pendingNumber.message')}
      />
    );
  }
  const buyAction = {
    label: t('dialpad.noNumber.buy'),
    onPress: () => navigation.navigate('BuyNumber'),
  };
  return (
    <Banner
      icon="phone-plus-outline"
      title={t('dialpad.noNumber.title')}
      message={t(canBuy ? 'dialpad.noNumber.adminMessage' : 'dialpad.noNumber.memberMessage')}
      action={canBuy ? buyAction : undefined}
    />
  );
}

export function CallerIdPicker({callerId}: {callerId: CallerIdState}) {
  const {t} = useTranslation();
  const {voiceNumbers, selectedNumber, chooseNumber, hasNoNumber, hasPendingNumber} = callerId;

  if (!selectedNumber) {
    return hasNoNumber && <NoNumberBanner isPending={hasPendingNumber} />;
  }
  const options = voiceNumbers.map(({id, e164, country}) => ({
    value: id,
    label: t('dialpad.from', {flag: getCountryFlag(country), number: formatPhone(e164)}),
    description: getCountryName(country),
  }));
  return (
    <View style={styles.picker}>
      <Select
        variant="pill"
        label={t('dialpad.callerId')}
        isLabelHidden
        options={options}
        value={selectedNumber.id}
        onChange={chooseNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The menu is as wide as the pill, and its selected row also holds a check mark.
  picker: {alignSelf: 'center', minWidth: 280},
});
