import {StackActions, useNavigation} from '@react-navigation/native';
import {union, upperFirst} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDatabase, useSendCommand} from '@core/data';
import {leadListFieldsSchema, type LeadList, type LeadListFields} from '@domain';
import {useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';

/** leadList is undefined for a new list. tag is selected, also when an import supplies it later. */
export function useLeadListForm(leadList: LeadList | undefined, tag: string | undefined) {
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

  const form = useSchemaForm({
    schema: leadListFieldsSchema,
    defaultValues: {
      name: leadList?.name ?? upperFirst(tag ?? ''),
      tags: tag ? [tag] : [],
      contactIds: leadList?.contactIds ?? [],
    },
    onSubmit: saveLeadList,
  });

  const {getValues, setValue} = form;
  useEffect(() => {
    if (tag) {
      setValue('tags', union(getValues('tags'), [tag]), {shouldDirty: true, shouldValidate: true});
    }
  }, [getValues, setValue, tag]);

  return form;
}

export type LeadListForm = ReturnType<typeof useLeadListForm>;
