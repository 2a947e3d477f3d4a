import {useTranslation} from 'react-i18next';

import {useCommand, useDocument} from '@core/data';
import {useSession} from '@core/session';
import {getContactLabel, getRestrictionLock, type Contact, type ContactRestriction} from '@domain';
import {Badge, ListRow, SwitchRow, useConfirm} from '@shared/components';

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

  const title = t(`contacts.restrictions.${restriction}.title`);
  if (lock) {
    return (
      <ListRow
        title={title}
        subtitle={t(`errors.${lock}`)}
        trailing={
          <Badge tone="danger" icon="lock-outline" label={t('contacts.restrictions.locked')} />
        }
      />
    );
  }
  return (
    <SwitchRow
      title={title}
      subtitle={t(`contacts.restrictions.${restriction}.hint`)}
      value={consent?.[restriction] ?? contact[restriction]}
      isDisabled={consent === undefined || isPending}
      onChange={setRestriction}
    />
  );
}
