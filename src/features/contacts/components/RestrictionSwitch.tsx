import {useTranslation} from 'react-i18next';

import {useCommand, useDocument} from '@core/data';
import {useSession} from '@core/session';
import {getContactLabel, getRestrictionLock, type Contact, type ContactRestriction} from '@domain';
import {SwitchRow, useConfirm} from '@shared/components';

interface RestrictionSwitchProps {
  contact: Contact;
  restriction: ContactRestriction;
}

export function RestrictionSwitch({contact, restriction}: RestrictionSwitchProps) {
  const {t} = useTranslation();
  const {role} = useSession();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useCommand('setPhoneRestriction');
  const {data: consent} = useDocument('phoneConsents', contact.phone);
  const lock = getRestrictionLock(consent ?? {}, restriction, role);

  async function setRestriction(isEnabled: boolean) {
    const action = isEnabled ? 'enable' : 'disable';
    const isConfirmed = await requestConfirmation({
      title: t(`contacts.restrictions.${restriction}.${action}Title`, {
        name: getContactLabel(contact),
      }),
      message: t(`contacts.restrictions.${action}Message`),
      confirmLabel: t(`contacts.restrictions.${action}Confirm`),
      isDestructive: isEnabled,
    });
    if (isConfirmed) {
      await execute({phone: contact.phone, restriction, isEnabled});
    }
  }

  return (
    <SwitchRow
      title={t(`contacts.restrictions.${restriction}.title`)}
      subtitle={lock ? t(`errors.${lock}`) : t(`contacts.restrictions.${restriction}.hint`)}
      value={consent?.[restriction] ?? contact[restriction]}
      isDisabled={consent === undefined || lock !== null || isPending}
      onChange={setRestriction}
    />
  );
}
