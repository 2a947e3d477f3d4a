import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand, useSendCommand} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import type {PhoneNumber, TargetDirectory} from '@domain';
import {ClosedNowRow, formatBusinessHours} from '@features/businessHours';
import {TargetPicker} from '@features/routeTargets';
import {Icon, ListGroup, ListRow, Section, Spinner, Text} from '@shared/components';

interface IncomingCallSettingsProps {
  number: PhoneNumber;
  directory: TargetDirectory;
}

export function IncomingCallSettings({number, directory}: IncomingCallSettingsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const numberId = number.id;
  return (
    <Section title={t('numbers.detail.incoming')}>
      <ListGroup>
        <TargetPicker
          label={t('numbers.detail.target')}
          value={number.assignedTo}
          directory={directory}
          onChange={target => sendCommand('assignNumber', {numberId, target})}
        />
        <ListRow
          icon="clock-outline"
          tone="success"
          title={t('businessHours.title')}
          subtitle={formatBusinessHours(number.businessHours, directory)}
          onPress={() => navigation.navigate('BusinessHoursEditor', {numberId})}
        />
        <ClosedNowRow number={number} />
      </ListGroup>
    </Section>
  );
}

export function OutgoingCallSettings({numberId}: {numberId: string}) {
  const {t} = useTranslation();
  const isDefault = useWorkspaceSettings().defaultNumberId === numberId;
  const {execute, isPending} = useCommand('setDefaultNumber');
  return (
    <Section title={t('numbers.detail.outgoing')} hint={t('numbers.detail.callerIdHint')}>
      <ListGroup>
        {isDefault ? (
          <ListRow
            icon="phone-outgoing-outline"
            title={t('numbers.statuses.defaultCallerId')}
            trailing={<Icon name="check-circle" color="success" />}
          />
        ) : (
          <ListRow
            icon="phone-outgoing-outline"
            title={<Text color="primary">{t('numbers.detail.makeDefault')}</Text>}
            trailing={isPending && <Spinner />}
            hasChevron={false}
            onPress={() => execute({numberId})}
          />
        )}
      </ListGroup>
    </Section>
  );
}
