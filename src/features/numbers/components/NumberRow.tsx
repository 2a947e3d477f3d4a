import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {formatPhone, type PhoneNumber, type TargetDirectory} from '@domain';
import {describeTarget} from '@features/routeTargets';
import {CountryFlag, ListRow, Text} from '@shared/components';
import {getCountryName, joinDetails} from '@shared/utils';

const STATUS_COLORS = {
  failed: 'danger',
  pending: 'warning',
  unassigned: 'warning',
  closed: 'danger',
  defaultCallerId: 'primary',
} as const;

/** Returns the status that most needs the admin's attention. */
function getNumberStatus(number: PhoneNumber, defaultNumberId: string | null) {
  if (number.state !== 'active') {
    return number.state;
  }
  if (number.capabilities.voice && !number.assignedTo) {
    return 'unassigned';
  }
  if (number.businessHours?.isClosedNow) {
    return 'closed';
  }
  return number.id === defaultNumberId ? 'defaultCallerId' : null;
}

export function NumberRow({number, directory}: {number: PhoneNumber; directory: TargetDirectory}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = getNumberStatus(number, useWorkspaceSettings().defaultNumberId);
  const targetName = number.assignedTo && describeTarget(number.assignedTo, directory).title;
  return (
    <ListRow
      leading={<CountryFlag country={number.country} />}
      title={formatPhone(number.e164)}
      subtitle={
        <>
          {joinDetails(number.locality ?? getCountryName(number.country), targetName)}
          {status && (
            <Text weight="medium" color={STATUS_COLORS[status]}>
              {`\n${t(`numbers.statuses.${status}`)}`}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('NumberDetail', {numberId: number.id})}
    />
  );
}
