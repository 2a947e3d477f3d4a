import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {formatPhone} from '@domain';
import {LinkButton} from '@shared/components';

import {AddressForm} from '../components/AddressForm';
import {AuthLayout} from '../components/AuthLayout';
import {CodeForm} from '../components/CodeForm';
import {useCodeSignIn} from '../hooks/useCodeSignIn';

const ADDRESS_ICONS = {email: 'email-outline', phone: 'message-text-outline'} as const;

export function CodeSignInScreen({route}: RouteProps<'CodeSignIn'>) {
  const {t} = useTranslation();
  const {addressType} = route.params;
  const [defaultAddress, setDefaultAddress] = useState(route.params.address);
  const {request, requestCode, clearRequest, submitCode} = useCodeSignIn(addressType);

  if (!request) {
    return (
      <AuthLayout
        icon={ADDRESS_ICONS[addressType]}
        title={t(`auth.code.${addressType}.title`)}
        subtitle={t(`auth.code.${addressType}.subtitle`)}>
        <AddressForm
          type={addressType}
          defaultAddress={defaultAddress}
          submitLabel={t('auth.code.send')}
          onSubmit={requestCode}
        />
      </AuthLayout>
    );
  }

  const address = addressType === 'phone' ? formatPhone(request.address) : request.address;
  function editAddress(): void {
    setDefaultAddress(address);
    clearRequest();
  }
  return (
    <AuthLayout
      icon={ADDRESS_ICONS[addressType]}
      title={t(`auth.code.${addressType}.sentTitle`)}
      subtitle={t(`auth.code.${addressType}.sentSubtitle`, {address})}>
      <CodeForm
        request={request}
        submitLabel={t('auth.signIn.submit')}
        onSubmit={submitCode}
        onResend={requestCode}
      />
      <LinkButton
        label={t(`auth.code.${addressType}.change`)}
        align="center"
        onPress={editAddress}
      />
    </AuthLayout>
  );
}
