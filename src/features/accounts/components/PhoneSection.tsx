import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {formatPhone} from '@domain';
import {ListGroup, ListRow, Section} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import type {MethodSectionProps} from './MethodSectionProps';
import {PhoneSheet} from './PhoneSheet';
import {RemoveMethodButton} from './RemoveMethodButton';

export function PhoneSection({methods, runAfterConfirmation, onChanged}: MethodSectionProps) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const sheet = useDisclosure();
  const phoneText = methods.phone && formatPhone(methods.phone);

  return (
    <Section title={t('accounts.phone.section')} hint={t('accounts.phone.hint')}>
      <ListGroup>
        {phoneText ? (
          <ListRow
            icon="message-text-outline"
            tone="success"
            title={phoneText}
            subtitle={t('accounts.phone.verified')}
            action={
              <RemoveMethodButton
                kind="phone"
                name={phoneText}
                runAfterConfirmation={runAfterConfirmation}
                onRemove={() => sendCommand('removeSignInPhone', {}).then(onChanged)}
              />
            }
          />
        ) : (
          <ListRow
            icon="message-text-outline"
            tone="success"
            title={t('accounts.phone.add')}
            onPress={() => runAfterConfirmation(sheet.open)}
          />
        )}
      </ListGroup>
      <PhoneSheet isOpen={sheet.isOpen} onClose={sheet.close} onAdded={onChanged} />
    </Section>
  );
}
