import {useTranslation} from 'react-i18next';

import {useOptimisticValue, useSendCommand} from '@core/data';
import {getCrmSystemInfo, type CrmSystem, type Integration} from '@domain';
import {ListGroup, ListRow, SwitchRow} from '@shared/components';

const OPTIONAL_CAPABILITIES = [
  {operation: 'contactSync', setting: 'syncsContacts', icon: 'account-sync-outline'},
  {operation: 'callLog', setting: 'logsCalls', icon: 'phone-log-outline'},
] as const;

interface CapabilityListProps {
  system: CrmSystem;
  /** Once the system is connected, its optional capabilities become switches. */
  integration?: Integration;
}

export function CapabilityList({system, integration}: CapabilityListProps) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const {syncsContacts = false, logsCalls = false} = integration ?? {};
  const settings = useOptimisticValue({syncsContacts, logsCalls}, value =>
    sendCommand('updateIntegration', {system, ...value}),
  );
  const {isFullFeatured} = getCrmSystemInfo(system);

  function renderCapability({operation, setting, icon}: (typeof OPTIONAL_CAPABILITIES)[number]) {
    const props = {
      icon,
      title: t(`integrations.capabilities.${operation}`),
      subtitle: t(`integrations.capabilities.${operation}Detail`),
    };
    if (!integration) {
      return <ListRow key={operation} {...props} />;
    }
    return (
      <SwitchRow
        key={operation}
        {...props}
        value={settings.value[setting]}
        isDisabled={settings.isDisabled}
        onChange={value => settings.onChange({...settings.value, [setting]: value})}
      />
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="card-account-phone-outline"
        title={t('integrations.capabilities.lookup')}
        subtitle={t(`integrations.capabilities.${isFullFeatured ? 'activity' : 'lookup'}Detail`)}
      />
      {isFullFeatured && OPTIONAL_CAPABILITIES.map(renderCapability)}
    </ListGroup>
  );
}
