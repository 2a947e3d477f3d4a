import {getContactLabel, getContactName, type ContactRow} from '@domain';
import {Avatar, ListRow} from '@shared/components';

import {RestrictionIcons} from './RestrictionIcons';
import {formatContactDetails} from '../services/formatContactDetails';

export function ContactListRow({contact, onPress}: {contact: ContactRow; onPress?: () => void}) {
  return (
    <ListRow
      leading={<Avatar name={getContactName(contact)} />}
      title={getContactLabel(contact)}
      titleAccessory={<RestrictionIcons restrictions={contact} />}
      subtitle={formatContactDetails(contact)}
      subtitleLineCount={1}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
