import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {MAX_LEAD_LIST_SIZE, MAX_LEAD_LIST_TAG_COUNT} from '@domain';
import {MultiContactPicker, TagPickerRow} from '@features/contacts';
import {ListGroup, ListRow, PickerTrigger, Section} from '@shared/components';
import {useFormField} from '@shared/forms';
import {useDisclosure, useGetNow} from '@shared/hooks';
import {formatInstant} from '@shared/utils';

import type {LeadListForm} from '../hooks/useLeadListForm';

export function LeadSourceFields({form: {control, clearErrors}}: {form: LeadListForm}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getNow = useGetNow();
  const {timezone} = useWorkspace();
  const tagsField = useFormField(control, 'tags');
  const {value: contactIds, onChange, error} = useFormField(control, 'contactIds');
  const picker = useDisclosure();

  function changeSelection(selectedIds: string[]) {
    onChange(selectedIds);
    // The error for an empty list is reported on tags, and a selection resolves it too.
    clearErrors('tags');
  }

  function openImport() {
    const leadListTag = t('dialer.lists.importTag', {
      date: formatInstant(getNow(), timezone, 'shortDate'),
      time: formatInstant(getNow(), timezone, 'time'),
    });
    navigation.navigate('ContactImport', {leadListTag});
  }

  return (
    <Section
      title={t('dialer.lists.members')}
      hint={t('dialer.lists.membersHint', {limit: MAX_LEAD_LIST_SIZE})}>
      <ListGroup>
        <TagPickerRow
          {...tagsField}
          label={t('dialer.lists.tags')}
          placeholder={t('dialer.lists.noSelection')}
          maxTagCount={MAX_LEAD_LIST_TAG_COUNT}
        />
        <PickerTrigger
          variant="row"
          icon="account-multiple-check-outline"
          tone="success"
          label={t('dialer.lists.selection')}
          placeholder={t('dialer.lists.noSelection')}
          valueText={contactIds.length > 0 ? t('contacts.count', {count: contactIds.length}) : null}
          error={error}
          onPress={picker.open}
        />
        <ListRow
          icon="file-upload-outline"
          tone="accent"
          title={t('dialer.lists.import')}
          subtitle={t('dialer.lists.importHint')}
          onPress={openImport}
        />
      </ListGroup>
      <MultiContactPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('dialer.lists.selection')}
        value={contactIds}
        onChange={changeSelection}
      />
    </Section>
  );
}
