import {StackActions, useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDatabase, useSendCommand} from '@core/data';
import {leadListFieldsSchema, type LeadList, type LeadListFields} from '@domain';
import {useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';

/** leadList is undefined for a new list. */
export function useLeadListForm(leadList: LeadList | undefined, initialTag: string | undefined) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const [leadListId] = useState(() => leadList?.id ?? database.createDocumentId());

  async function saveLeadList(fields: LeadListFields) {
    await sendCommand('saveLeadList', {leadListId, fields});
    if (leadList) {
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('LeadListDetail', {leadListId}));
    }
  }

  return useSchemaForm({
    schema: leadListFieldsSchema,
    defaultValues: {
      name: leadList?.name ?? upperFirst(initialTag ?? ''),
      tags: initialTag ? [initialTag] : [],
      contactIds: leadList?.contactIds ?? [],
    },
    onSubmit: saveLeadList,
  });
}

export type LeadListForm = ReturnType<typeof useLeadListForm>;
