import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {useServices} from '@core/services';
import type {PasskeySummary} from '@domain';
import {ListGroup, ListRow, Section, Spinner} from '@shared/components';
import {formatInstant, getDeviceTimezone} from '@shared/utils';

import type {MethodSectionProps} from './MethodSectionProps';
import {RemoveMethodButton} from './RemoveMethodButton';
import {useAddPasskey} from '../hooks/useAddPasskey';

export function PasskeySection({methods, runAfterConfirmation, onChanged}: MethodSectionProps) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const isSupported = useServices().passkeys.isSupported();
  const addAction = useAddPasskey(onChanged);

  function describeUse({createdAt, lastUsedAt}: PasskeySummary): string {
    const date = formatInstant(lastUsedAt ?? createdAt, getDeviceTimezone(), 'dateWithYear');
    return t(lastUsedAt ? 'accounts.passkey.usedOn' : 'accounts.passkey.addedOn', {date});
  }

  return (
    <Section title={t('accounts.passkey.section')} hint={t('accounts.passkey.hint')}>
      <ListGroup>
        {methods.passkeys.map(passkey => (
          <ListRow
            key={passkey.id}
            icon="fingerprint"
            tone="accent"
            title={passkey.name}
            subtitle={describeUse(passkey)}
            action={
              <RemoveMethodButton
                kind="passkey"
                name={passkey.name}
                runAfterConfirmation={runAfterConfirmation}
                onRemove={() =>
                  sendCommand('removePasskey', {passkeyId: passkey.id}).then(onChanged)
                }
              />
            }
          />
        ))}
        <ListRow
          icon={methods.passkeys.length > 0 ? 'plus' : 'fingerprint'}
          tone="accent"
          title={t('accounts.passkey.add')}
          subtitle={!isSupported && t('auth.methods.passkey.unsupported')}
          trailing={addAction.isPending && <Spinner />}
          isDisabled={!isSupported}
          onPress={() => runAfterConfirmation(addAction.execute)}
        />
      </ListGroup>
    </Section>
  );
}
