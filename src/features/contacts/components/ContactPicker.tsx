import {xor} from 'es-toolkit';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {getContactLabel, getContactName} from '@domain';
import {Avatar, Button, OptionRow, Sheet} from '@shared/components';

import {ContactListRow} from './ContactListRow';
import {ContactOptionList} from './ContactOptionList';
import {RestrictionIcons} from './RestrictionIcons';
import {formatContactDetails} from '../services/formatContactDetails';

interface PickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface ContactPickerProps extends PickerSheetProps {
  /** Also offers a typed number that no contact has. */
  allowsUnknownPhone?: boolean;
  /** Called once the sheet has closed, so that it can open a modal screen. */
  onSelect: (phone: string) => void;
}

interface MultiContactPickerProps extends PickerSheetProps {
  /** Contact ids. */
  value: readonly string[];
  onChange: (contactIds: string[]) => void;
}

export function ContactPicker({allowsUnknownPhone, onSelect, ...sheetProps}: ContactPickerProps) {
  const selectedPhone = useRef<string | null>(null);

  function selectPhone(phone: string) {
    selectedPhone.current = phone;
    sheetProps.onClose();
  }

  function reportSelection() {
    if (selectedPhone.current) {
      onSelect(selectedPhone.current);
      selectedPhone.current = null;
    }
  }

  return (
    <Sheet {...sheetProps} layout="fixed" onClosed={reportSelection}>
      <ContactOptionList
        onSelectPhone={allowsUnknownPhone ? selectPhone : undefined}
        renderContact={contact => (
          <ContactListRow contact={contact} onPress={() => selectPhone(contact.phone)} />
        )}
      />
    </Sheet>
  );
}

/** Reports each toggle at once. */
export function MultiContactPicker({value, onChange, ...sheetProps}: MultiContactPickerProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      layout="fixed"
      subtitle={t('common.inputs.selectedCount', {count: value.length})}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}>
      <ContactOptionList
        renderContact={contact => (
          <OptionRow
            role="checkbox"
            option={{
              label: getContactLabel(contact),
              description: formatContactDetails(contact),
              leading: <Avatar name={getContactName(contact)} />,
              trailing: <RestrictionIcons restrictions={contact} />,
            }}
            isSelected={value.includes(contact.id)}
            onPress={() => onChange(xor(value, [contact.id]))}
          />
        )}
      />
    </Sheet>
  );
}
