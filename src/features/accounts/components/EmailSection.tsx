import {useTranslation} from 'react-i18next';

import {useAccount} from '@core/session';
import {Badge, ListGroup, ListRow, Section} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import type {MethodSectionProps} from './MethodSectionProps';
import {PasswordSheet} from './PasswordSheet';

export function EmailSection({methods, runAfterConfirmation, onChanged}: MethodSectionProps) {
  const {t} = useTranslation();
  const email = useAccount()?.email ?? '';
  const sheet = useDisclosure();
  const {hasPassword, hasSso} = methods;
  const passwordTitle = t(hasPassword ? 'accounts.password.change' : 'accounts.password.set');
  const enabledBadge = <Badge tone="success" label={t('accounts.methods.enabled')} />;

  return (
    <Section
      title={t('accounts.methods.emailSection')}
      hint={t('accounts.methods.emailHint', {email})}>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={passwordTitle}
          onPress={() => runAfterConfirmation(sheet.open)}
        />
        <ListRow
          icon="email-outline"
          title={t('accounts.methods.emailedCode')}
          trailing={enabledBadge}
        />
        {hasSso && (
          <ListRow icon="domain" title={t('accounts.methods.sso')} trailing={enabledBadge} />
        )}
      </ListGroup>
      {sheet.isOpen && (
        <PasswordSheet title={passwordTitle} onSaved={onChanged} onClosed={sheet.close} />
      )}
    </Section>
  );
}
