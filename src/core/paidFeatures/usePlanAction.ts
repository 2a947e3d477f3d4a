import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import type {ButtonAction} from '@shared/components';

/** Returns the action that opens the Plan screen, or undefined if the user is not an admin. */
export function usePlanAction(): ButtonAction | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return isAdmin
    ? {label: t('plan.seePlans'), onPress: () => navigation.navigate('Plan')}
    : undefined;
}
