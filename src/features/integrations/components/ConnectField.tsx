import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CRM_SECRET_FIELDS, getCrmSystemInfo, type CrmField, type CrmSystem} from '@domain';
import {FormSelect, FormTextField} from '@shared/forms';

interface ConnectFieldProps {
  control: Control<Record<string, string>>;
  system: CrmSystem;
  field: CrmField;
}

function getInputType(field: CrmField) {
  if (CRM_SECRET_FIELDS.some(secretField => secretField === field)) {
    return 'secret';
  }
  if (field === 'email') {
    return 'email';
  }
  return field === 'siteUrl' ? 'url' : 'identifier';
}

/** Prefers the system's own text, which the catalog has for some keys only. */
function getKeyChain<Key extends string>(key: Key, system: CrmSystem): Key[] {
  return [`${key}_${system}` as Key, key];
}

export function ConnectField({control, system, field}: ConnectFieldProps) {
  const {t} = useTranslation();
  const {name, domain = '', regions = []} = getCrmSystemInfo(system);
  const props = {
    control,
    name: field,
    label: t(getKeyChain(`integrations.fields.${field}`, system)),
    hint: t(getKeyChain(`integrations.hints.${field}`, system), {name, domain}),
  };
  return field === 'region' ? (
    <FormSelect
      {...props}
      options={regions.map(value => ({value, label: t(`integrations.regions.${value}`)}))}
    />
  ) : (
    <FormTextField {...props} type={getInputType(field)} />
  );
}
