import {FEATURED_CONTACTS} from '@dev/seed/northwind/contacts';
import {formatPhone, getContactName} from '@domain';

const UNKNOWN_PHONE = '+16465550199';

interface CustomerPickerProps {
  /** Empty for a withheld number. */
  phoneText: string;
  isInvalid: boolean;
  onChange(phoneText: string): void;
}

export function CustomerPicker({phoneText, isInvalid, onChange}: CustomerPickerProps) {
  const isPreset =
    phoneText === '' || FEATURED_CONTACTS.some(({phone}) => formatPhone(phone) === phoneText);
  return (
    <div className="field-row">
      <label className="field">
        You are
        <select value={phoneText} onChange={event => onChange(event.target.value)}>
          {FEATURED_CONTACTS.map(contact => (
            <option key={contact.id} value={formatPhone(contact.phone)}>
              {getContactName(contact)}
            </option>
          ))}
          <option value={isPreset ? formatPhone(UNKNOWN_PHONE) : phoneText}>Someone else</option>
          <option value="">Withheld number</option>
        </select>
      </label>
      <label className="field">
        Your number
        <input
          type="tel"
          placeholder="Withheld"
          value={phoneText}
          aria-invalid={isInvalid}
          onChange={event => onChange(event.target.value)}
        />
      </label>
    </div>
  );
}
