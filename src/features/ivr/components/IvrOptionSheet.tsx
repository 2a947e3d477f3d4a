import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useDatabase} from '@core/data';
import {
  createIvrNode,
  getExceededIvrLimit,
  IVR_DIGITS,
  ivrTargetSchema,
  listChildBranches,
  MAX_NAME_LENGTH,
  removeIvrOption,
  setIvrOption,
  type IvrBranch,
  type IvrOption,
  type IvrTarget,
} from '@domain';
import {FormTargetFields, UNCHOSEN_TARGET, type NodeChoice} from '@features/routeTargets';
import {Field, useConfirm} from '@shared/components';
import {FormSheet, FormTextField} from '@shared/forms';
import {getErrorMessage} from '@shared/i18n';

import type {EditorModel} from '../EditorModel';
import {FormDigitField} from './DigitField';

const optionFormSchema = z.object({
  digit: z.enum(IVR_DIGITS),
  target: ivrTargetSchema,
  nodeName: z.string().trim().max(MAX_NAME_LENGTH),
});

export interface NodeSheetProps {
  model: EditorModel;
  branch: IvrBranch;
  onClosed: () => void;
}

export function IvrOptionSheet({
  model,
  branch: {node, ancestors},
  optionIndex,
  onClosed,
}: NodeSheetProps & {optionIndex: number}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const [newNodeId] = useState(useDatabase().createDocumentId);
  const option = node.options[optionIndex];
  const usedDigits = node.options.filter(other => other !== option).map(({digit}) => digit);
  const digit = option?.digit ?? IVR_DIGITS.find(other => !usedDigits.includes(other)) ?? '1';
  const childNode = listChildBranches(model.branches, node.id).find(
    child => child.optionIndex === optionIndex,
  )?.node;
  const childId = childNode?.id ?? newNodeId;

  const isChildTarget = (target: IvrTarget) => target.type === 'node' && target.id === childId;
  const buildTree = (nextOption: IvrOption, nodeName: string) =>
    setIvrOption(model.tree, node, optionIndex, nextOption, createIvrNode(newNodeId, nodeName));

  function listNodeChoices(): NodeChoice[] {
    const limit = getExceededIvrLimit(buildTree({digit, target: {type: 'node', id: childId}}, ''));
    return [
      {
        value: childId,
        label: childNode?.name ?? t('ivr.option.newChild'),
        description: limit ? getErrorMessage({code: limit}) : t('ivr.option.childDetail'),
        isDisabled: limit !== null,
      },
      {value: node.id, label: t('ivr.option.repeat'), description: t('ivr.option.repeatDetail')},
      ...ancestors.map(({id, name}) => ({
        value: id,
        label: name,
        description: t('ivr.option.backDetail'),
      })),
    ];
  }

  /** Resolves to false if the admin wants to keep the option's nested node. */
  async function confirmChildRemoval(): Promise<boolean> {
    if (!childNode) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('routeTargets.deleteTitle', {name: childNode.name}),
      message: t('ivr.option.removeChildMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      model.openNode(node.id);
    }
    return isConfirmed;
  }

  function saveOption({nodeName, ...nextOption}: z.infer<typeof optionFormSchema>) {
    const defaultName = t('ivr.option.defaultChildName', {digit: nextOption.digit});
    model.editTree(buildTree(nextOption, nodeName || defaultName));
    if (isChildTarget(nextOption.target)) {
      model.openNode(childId);
    }
  }

  async function removeOption(): Promise<boolean> {
    const isConfirmed = await confirmChildRemoval();
    if (isConfirmed) {
      model.editTree(removeIvrOption(model.tree, node, optionIndex));
    }
    return isConfirmed;
  }

  return (
    <FormSheet
      title={t(option ? 'ivr.option.edit' : 'ivr.option.add')}
      subtitle={node.name}
      schema={optionFormSchema}
      defaultValues={{digit, target: option?.target ?? UNCHOSEN_TARGET, nodeName: ''}}
      confirmSubmit={async ({target}) => isChildTarget(target) || confirmChildRemoval()}
      onSubmit={saveOption}
      onRemove={option && removeOption}
      onClosed={onClosed}>
      {({control, watch}) => (
        <>
          <FormDigitField
            control={control}
            name="digit"
            label={t('ivr.option.digitLabel')}
            usedDigits={usedDigits}
          />
          <Field label={t('ivr.option.targetLabel')}>
            <FormTargetFields
              control={control}
              name="target"
              directory={model.directory}
              excludedId={model.menuId}
              nodeChoices={listNodeChoices()}
            />
          </Field>
          {!childNode && isChildTarget(watch('target')) && (
            <FormTextField
              control={control}
              name="nodeName"
              type="name"
              autoFocus
              label={t('ivr.option.childName')}
              placeholder={t('ivr.option.defaultChildName', {digit: watch('digit')})}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
