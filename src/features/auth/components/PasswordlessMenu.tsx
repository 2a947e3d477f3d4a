import {useTranslation} from 'react-i18next';

import {useServices} from '@core/services';
import {ActionMenu, ErrorBanner, LinkButton} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import type {AddressType} from './AddressForm';
import {usePasskeySignIn} from '../hooks/usePasskeySignIn';

export function PasswordlessMenu({onChooseCode}: {onChooseCode: (type: AddressType) => void}) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const passkeySignIn = usePasskeySignIn();
  const hasPasskeySupport = useServices().passkeys.isSupported();

  return (
    <>
      <ErrorBanner error={passkeySignIn.error} onRetry={passkeySignIn.execute} />
      <LinkButton
        label={t('auth.signIn.otherMethods')}
        align="center"
        isLoading={passkeySignIn.isPending}
        onPress={menu.open}
      />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('auth.methods.title')}
        actions={[
          {
            icon: 'email-outline',
            label: t('auth.methods.email.label'),
            description: t('auth.methods.email.description'),
            onPress: () => onChooseCode('email'),
          },
          {
            icon: 'message-text-outline',
            tone: 'success',
            label: t('auth.methods.phone.label'),
            description: t('auth.methods.phone.description'),
            onPress: () => onChooseCode('phone'),
          },
          {
            icon: 'fingerprint',
            tone: 'accent',
            label: t('auth.methods.passkey.label'),
            description: t(
              `auth.methods.passkey.${hasPasskeySupport ? 'description' : 'unsupported'}`,
            ),
            isDisabled: !hasPasskeySupport,
            onPress: passkeySignIn.execute,
          },
        ]}
      />
    </>
  );
}
