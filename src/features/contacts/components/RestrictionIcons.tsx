import {useTranslation} from 'react-i18next';

import {CONTACT_RESTRICTIONS, type ContactRestrictions} from '@domain';
import {Icon, Row} from '@shared/components';

export const RESTRICTION_ICONS = {
  optOutSms: 'message-off-outline',
  doNotCall: 'phone-off-outline',
} as const;

export function RestrictionIcons({restrictions}: {restrictions: ContactRestrictions}) {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      {CONTACT_RESTRICTIONS.filter(restriction => restrictions[restriction]).map(restriction => (
        <Icon
          key={restriction}
          name={RESTRICTION_ICONS[restriction]}
          label={t(`contacts.restrictions.${restriction}.title`)}
          size={16}
          color="danger"
        />
      ))}
    </Row>
  );
}
