import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import {Column, ListGroup, Row} from '@shared/components';
import {FormDateTimeField, FormSheet, FormSwitchRow} from '@shared/forms';

import type {SettingSheetProps} from './SheetRow';
import {getSendWindowFormValues, sendWindowFormSchema} from '../services/sendWindowForm';

const BOUND_NAMES = ['startMinute', 'endMinute'] as const;

export function SendWindowSheet({onClosed}: SettingSheetProps) {
  const {t} = useTranslation();
  const settings = useWorkspaceSettings();
  const sendCommand = useSendCommand();
  return (
    <FormSheet
      title={t('workspace.sendWindow.title')}
      subtitle={t('workspace.sendWindow.hint')}
      schema={sendWindowFormSchema}
      defaultValues={getSendWindowFormValues(settings.sendWindow)}
      submitLabel={t('common.save')}
      onSubmit={sendWindow => sendCommand('updateWorkspace', {sendWindow})}
      onClosed={onClosed}>
      {({control, watch}) => (
        <>
          <ListGroup variant="outlined">
            <FormSwitchRow
              control={control}
              name="isEnabled"
              title={t('workspace.sendWindow.isEnabled')}
            />
          </ListGroup>
          {watch('isEnabled') && (
            <Row align="flex-start">
              {BOUND_NAMES.map(name => (
                <Column key={name} flex={1}>
                  <FormDateTimeField
                    control={control}
                    name={name}
                    mode="time"
                    label={t(`workspace.sendWindow.${name}`)}
                  />
                </Column>
              ))}
            </Row>
          )}
        </>
      )}
    </FormSheet>
  );
}
