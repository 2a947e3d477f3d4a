import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {MAX_HELP_TEXT_LENGTH, workspaceFieldsSchema, type WorkspaceFields} from '@domain';
import {getCountryOptions} from '@shared/components';
import {FormMultiOptionPicker, FormSheet, FormTextField} from '@shared/forms';

import type {SettingSheetProps} from './SheetRow';

function useSaveProps() {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  return {
    submitLabel: t('common.save'),
    onSubmit: (changes: Partial<WorkspaceFields>) => sendCommand('updateWorkspace', changes),
  };
}

export function NameSheet({onClosed}: SettingSheetProps) {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const saveProps = useSaveProps();
  return (
    <FormSheet
      {...saveProps}
      title={t('workspace.name')}
      subtitle={t('workspace.create.nameHint')}
      schema={workspaceFieldsSchema.pick({name: true})}
      defaultValues={{name}}
      onClosed={onClosed}>
      {({control}) => (
        <FormTextField
          control={control}
          name="name"
          autoCapitalize="words"
          label={t('workspace.name')}
          isLabelHidden
        />
      )}
    </FormSheet>
  );
}

export function HelpTextSheet({onClosed}: SettingSheetProps) {
  const {t} = useTranslation();
  const {helpText} = useWorkspaceSettings();
  const saveProps = useSaveProps();
  return (
    <FormSheet
      {...saveProps}
      title={t('workspace.helpText.title')}
      subtitle={t('workspace.helpText.hint')}
      schema={workspaceFieldsSchema.pick({helpText: true})}
      defaultValues={{helpText}}
      onClosed={onClosed}>
      {({control}) => (
        <FormTextField
          control={control}
          name="helpText"
          label={t('workspace.helpText.label')}
          multiline
          characterLimit={MAX_HELP_TEXT_LENGTH}
        />
      )}
    </FormSheet>
  );
}

export function BlockedCountriesSheet({onClosed}: SettingSheetProps) {
  const {t} = useTranslation();
  const {blockedCountries} = useWorkspaceSettings();
  const saveProps = useSaveProps();
  return (
    <FormSheet
      {...saveProps}
      title={t('workspace.blockedCountries.title')}
      subtitle={t('workspace.blockedCountries.hint')}
      schema={workspaceFieldsSchema.pick({blockedCountries: true})}
      defaultValues={{blockedCountries}}
      onClosed={onClosed}>
      {({control}) => (
        <FormMultiOptionPicker
          control={control}
          name="blockedCountries"
          label={t('workspace.blockedCountries.label')}
          placeholder={t('common.none')}
          options={getCountryOptions()}
        />
      )}
    </FormSheet>
  );
}
