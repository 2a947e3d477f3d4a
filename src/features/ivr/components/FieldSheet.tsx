import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useWorkspace} from '@core/workspace';
import {
  DEFAULT_IVR_TARGET,
  ivrNodeSchema,
  ivrTargetSchema,
  listChildBranches,
  MAX_PROMPT_LENGTH,
  updateIvrNode,
} from '@domain';
import {FormTargetFields} from '@features/routeTargets';
import {LinkButton, useConfirm} from '@shared/components';
import {FormSheet, FormTextField} from '@shared/forms';

import type {EditedField} from '../EditorModel';
import {suggestPrompt} from '../suggestPrompt';
import {IvrOptionSheet, type NodeSheetProps} from './IvrOptionSheet';

const promptFormSchema = ivrNodeSchema.pick({name: true, prompt: true});
const timeoutFormSchema = z.object({timeoutTarget: ivrTargetSchema});

function PromptSheet({model, branch, onClosed}: NodeSheetProps) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const workspaceName = useWorkspace().name;
  const {id, name, prompt, options} = branch.node;
  const suggestion = suggestPrompt(model, branch, workspaceName);

  /** Resolves to the suggestion, or to currentPrompt if the admin wants to keep it. */
  async function choosePrompt(currentPrompt: string): Promise<string> {
    const isConfirmed =
      ['', suggestion].includes(currentPrompt.trim()) ||
      (await requestConfirmation({
        title: t('ivr.prompt.replaceTitle'),
        message: t('routeTargets.quotation', {text: suggestion}),
        confirmLabel: t('ivr.prompt.replace'),
      }));
    return isConfirmed ? suggestion : currentPrompt;
  }

  return (
    <FormSheet
      title={name}
      schema={promptFormSchema}
      defaultValues={{name, prompt}}
      onSubmit={values => model.editTree(updateIvrNode(model.tree, id, values))}
      onClosed={onClosed}>
      {({control, getValues, setValue}) => (
        <>
          <FormTextField control={control} name="name" type="name" label={t('ivr.name')} />
          <FormTextField
            control={control}
            name="prompt"
            multiline
            label={t('ivr.prompt.label')}
            placeholder={t('ivr.prompt.placeholder')}
            hint={t('ivr.prompt.hint')}
            characterLimit={MAX_PROMPT_LENGTH}
          />
          {options.length > 0 && (
            <LinkButton
              icon="auto-fix"
              label={t('ivr.prompt.suggest')}
              align="flex-start"
              onPress={async () =>
                setValue('prompt', await choosePrompt(getValues('prompt')), {shouldDirty: true})
              }
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

function TimeoutSheet({model, branch: {node, ancestors}, onClosed}: NodeSheetProps) {
  const {t} = useTranslation();
  const children = listChildBranches(model.branches, node.id).map(child => child.node);
  const nodeChoices = [...ancestors, ...children].map(other => ({
    value: other.id,
    label: other.name,
    description: t(children.includes(other) ? 'ivr.option.childDetail' : 'ivr.option.backDetail'),
  }));
  return (
    <FormSheet
      title={t('ivr.timeout.title')}
      subtitle={t('ivr.timeout.hint')}
      schema={timeoutFormSchema}
      defaultValues={{timeoutTarget: node.timeoutTarget ?? DEFAULT_IVR_TARGET}}
      onSubmit={values => model.editTree(updateIvrNode(model.tree, node.id, values))}
      onClosed={onClosed}>
      {({control}) => (
        <FormTargetFields
          control={control}
          name="timeoutTarget"
          directory={model.directory}
          excludedId={model.menuId}
          nodeChoices={nodeChoices}
        />
      )}
    </FormSheet>
  );
}

export function FieldSheet({field, ...sheetProps}: NodeSheetProps & EditedField) {
  switch (field) {
    case 'prompt':
      return <PromptSheet {...sheetProps} />;
    case 'timeoutTarget':
      return <TimeoutSheet {...sheetProps} />;
    default:
      return <IvrOptionSheet {...sheetProps} optionIndex={field} />;
  }
}
