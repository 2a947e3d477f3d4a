import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDatabase, useSendCommand} from '@core/data';
import {ivrNodeSchema} from '@domain';
import {FormSheet, FormTextField} from '@shared/forms';

const newMenuSchema = ivrNodeSchema.pick({name: true});

export function NewMenuSheet({
  isFirstMenu,
  onClosed,
}: {
  isFirstMenu: boolean;
  onClosed: () => void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const [menuId] = useState(useDatabase().createDocumentId);

  async function createMenu({name}: {name: string}) {
    await sendCommand('createIvrMenu', {menuId, name});
    navigation.navigate('IvrEditor', {menuId});
  }

  return (
    <FormSheet
      title={t('ivr.create')}
      schema={newMenuSchema}
      defaultValues={{name: isFirstMenu ? t('ivr.firstMenuName') : ''}}
      submitLabel={t('ivr.confirmCreate')}
      onSubmit={createMenu}
      onClosed={onClosed}>
      {({control}) => (
        <FormTextField
          control={control}
          name="name"
          type="name"
          label={t('ivr.name')}
          hint={t('ivr.nameHint')}
        />
      )}
    </FormSheet>
  );
}
