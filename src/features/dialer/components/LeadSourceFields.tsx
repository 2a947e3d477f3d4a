import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MAX_LEAD_LIST_SIZE} from '@domain';
import {MultiContactPicker, useContactTags} from '@features/contacts';
import {EmptyView, ListGroup, ListRow, PickerTrigger, Section} from '@shared/components';
import {FormMultiOptionPicker, useFormField} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';

import type {LeadListForm} from '../hooks/useLeadListForm';

export function LeadSourceFields({form: {control, clearErrors}}: {form: LeadListForm}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: tags = []} = useContactTags();
  const {value: contactIds, onChange, error} = useFormField(control, 'contactIds');
  const picker = useDisclosure();
  const formatContactCount = (count: number) => t('dialer.lists.contactCount', {count});

  function changeSelection(selectedIds: string[]) {
    onChange(selectedIds);
    // The error for an empty list is reported on tags, and a selection resolves it too.
    clearErrors('tags');
  }

  return (
    <Section
      title={t('dialer.lists.members')}
      hint={t('dialer.lists.membersHint', {limit: MAX_LEAD_LIST_SIZE})}>
      <ListGroup>
        <FormMultiOptionPicker
          control={control}
          name="tags"
          variant="row"
          icon="tag-outline"
          label={t('dialer.lists.tags')}
          placeholder={t('dialer.lists.noSelection')}
          options={tags.map(({name, contactCount}) => ({
            value: name,
            label: name,
            description: formatContactCount(contactCount),
          }))}
          empty={
            <EmptyView
              illustration="contacts"
              title={t('dialer.lists.noTagsTitle')}
              message={t('dialer.lists.noTagsMessage')}
              isCompact
            />
          }
        />
        <PickerTrigger
          variant="row"
          icon="account-multiple-check-outline"
          tone="success"
          label={t('dialer.lists.selection')}
          placeholder={t('dialer.lists.noSelection')}
          valueText={contactIds.length > 0 ? formatContactCount(contactIds.length) : null}
          error={error}
          onPress={picker.open}
        />
        <ListRow
          icon="file-upload-outline"
          tone="accent"
          title={t('dialer.lists.import')}
          subtitle={t('dialer.lists.importHint')}
          onPress={() => navigation.navigate('ContactImport')}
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
