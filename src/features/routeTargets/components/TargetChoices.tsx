import {useTranslation} from 'react-i18next';

import type {IvrTarget, TargetDirectory, TargetReference} from '@domain';
import {
  Avatar,
  Caption,
  Field,
  ListGroup,
  OptionPicker,
  OptionRow,
  type SelectOption,
} from '@shared/components';
import {i18n} from '@shared/i18n';

import {NoChoicesBanner} from './NoChoicesBanner';

/** A longer list moves into its own sheet. */
const MAX_INLINE_CHOICE_COUNT = 6;

type ReferenceTarget = Extract<IvrTarget, {id: string}>;

/** A node of the menu that is being edited. The value is the node's id. */
export type NodeChoice = SelectOption<string>;

export interface TargetChoicesProps {
  value: ReferenceTarget;
  onChange: (target: IvrTarget) => void;
  error?: string;
  directory: TargetDirectory;
  /** The queue or menu that is being edited, which cannot be its own target. */
  excludedId?: string;
  /** Listed before the workspace's other menus. */
  nodeChoices?: NodeChoice[];
}

function listDocumentChoices(
  type: TargetReference['type'],
  {menus, queues, users}: TargetDirectory,
): SelectOption<string>[] {
  switch (type) {
    case 'queue':
      return queues.map(({id, name, memberIds}) => ({
        value: id,
        label: name,
        description: i18n.t('routeTargets.agentCount', {count: memberIds.length}),
      }));
    case 'ivr':
      return menus.map(({id, name, publishedRevision}) => ({
        value: id,
        label: name,
        description: i18n.t(
          publishedRevision === null ? 'routeTargets.unpublished' : 'routeTargets.menuDetail',
        ),
        isDisabled: publishedRevision === null,
      }));
    case 'user':
      return users.map(({id, name, role}) => ({
        value: id,
        label: name,
        description: i18n.t(`common.roles.${role}`),
        leading: <Avatar name={name} />,
      }));
  }
}

export function TargetChoices({
  value,
  onChange,
  error,
  directory,
  excludedId,
  nodeChoices = [],
}: TargetChoicesProps) {
  const {t} = useTranslation();
  const type = value.type === 'node' ? 'ivr' : value.type;
  const documentChoices = listDocumentChoices(type, directory);
  const choices = [
    ...(type === 'ivr' ? nodeChoices.map(choice => ({...choice, type: 'node' as const})) : []),
    ...documentChoices
      .filter(({value: id}) => id !== excludedId)
      .map(choice => ({...choice, type})),
  ];
  const selectedIndex = choices.findIndex(
    choice => choice.type === value.type && choice.value === value.id,
  );
  const fieldProps = {
    label: t(`routeTargets.types.${type}`),
    hint: type === 'user' ? t('routeTargets.userHint') : undefined,
    error: error && t(`routeTargets.required.${type}`),
    isLabelHidden: true,
  };

  function selectChoice(index: number) {
    const choice = choices[index];
    if (choice && index !== selectedIndex) {
      onChange({type: choice.type, id: choice.value, ...(type === 'queue' && {skill: null})});
    }
  }

  // The users always include the admin who is choosing.
  if (type !== 'user' && choices.every(({isDisabled}) => isDisabled)) {
    return <NoChoicesBanner type={type} hasError={Boolean(error)} />;
  }
  if (choices.length > MAX_INLINE_CHOICE_COUNT) {
    const options = choices.map((choice, index) => ({...choice, value: index}));
    return (
      <OptionPicker
        {...fieldProps}
        options={options}
        value={selectedIndex}
        onChange={selectChoice}
      />
    );
  }
  return (
    // The error precedes the list, whose end may be outside the sheet's viewport.
    <Field {...fieldProps} error={undefined}>
      {error ? (
        <Caption role="alert" color="danger">
          {fieldProps.error}
        </Caption>
      ) : null}
      <ListGroup variant="outlined">
        {choices.map((choice, index) => (
          <OptionRow
            key={`${choice.type}:${choice.value}`}
            option={choice}
            isSelected={index === selectedIndex}
            onPress={() => selectChoice(index)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
