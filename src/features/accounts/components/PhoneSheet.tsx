import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {formatPhone, type CodeAnswer} from '@domain';
import {AddressForm, CodeForm, runAuthRequest, useCodeRequest} from '@features/auth';
import {Column, IconTile, LinkButton, Sheet, useToast} from '@shared/components';

interface PhoneSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAdded: () => void;
}

export function PhoneSheet({isOpen, onClose, onAdded}: PhoneSheetProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const sendCommand = useSendCommand();
  const [isPhoneDirty, setIsPhoneDirty] = useState(false);
  const {request, requestCode, clearRequest} = useCodeRequest(phone =>
    sendCommand('startPhoneVerification', {phone}),
  );

  async function verifyPhone(answer: CodeAnswer): Promise<void> {
    await runAuthRequest(() => sendCommand('finishPhoneVerification', answer));
    onClose();
    onAdded();
    toast.showSuccess(t('accounts.phone.added'));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('accounts.phone.add')}
      subtitle={
        request
          ? t('accounts.phone.codeSent', {phone: formatPhone(request.address)})
          : t('accounts.phone.subtitle')
      }
      leading={<IconTile icon="message-text-outline" tone="success" />}
      hasUnsavedChanges={isPhoneDirty || request !== null}
      onClose={onClose}
      onClosed={isOpen ? undefined : clearRequest}>
      {request ? (
        <Column gap="xl">
          <CodeForm
            request={request}
            submitLabel={t('accounts.phone.verify')}
            onSubmit={verifyPhone}
            onResend={requestCode}
          />
          <LinkButton label={t('auth.code.phone.change')} align="center" onPress={clearRequest} />
        </Column>
      ) : (
        <AddressForm
          type="phone"
          submitLabel={t('auth.code.send')}
          onSubmit={requestCode}
          onDirtyChange={setIsPhoneDirty}
        />
      )}
    </Sheet>
  );
}
