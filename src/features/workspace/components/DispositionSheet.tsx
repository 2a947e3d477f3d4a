import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {dispositionSchema, type Disposition} from '@domain';
import {ListGroup} from '@shared/components';
import {FormSheet, FormSwitchRow, FormTextField} from '@shared/forms';

interface DispositionSheetProps {
  /** A new disposition has an empty label. */
  disposition: Disposition;
  onClosed: () => void;
}

export function DispositionSheet({disposition, onClosed}: DispositionSheetProps) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const isNew = disposition.label === '';
  return (
    <FormSheet
      title={isNew ? t('workspace.dispositions.create') : t('workspace.dispositions.edit')}
      schema={dispositionSchema}
      defaultValues={disposition}
      submitLabel={t('common.save')}
      onSubmit={values => sendCommand('saveDisposition', values)}
      onClosed={onClosed}>
      {({control}) => (
        <>
          <FormTextField control={control} name="label" label={t('workspace.dispositions.label')} />
          <ListGroup variant="outlined">
            <FormSwitchRow
              control={control}
              name="isConversion"
              title={t('workspace.dispositions.isConversion')}
              subtitle={t('workspace.dispositions.isConversionHint')}
            />
            {!isNew && (
              <FormSwitchRow
                control={control}
                name="isArchived"
                title={t('workspace.dispositions.isArchived')}
                subtitle={t('workspace.dispositions.isArchivedHint')}
              />
            )}
          </ListGroup>
        </>
      )}
    </FormSheet>
  );
}
