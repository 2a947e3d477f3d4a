import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {IvrTarget, TargetDirectory, TargetReference} from '@domain';
import {
  Avatar,
  Banner,
  Caption,
  Field,
  ListGroup,
  OptionPicker,
  OptionRow,
  type SelectOption,
} from '@shared/components';
import {i18n} from '@shared/i18n';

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
  const navigation = useNavigation();
  const route = useRoute();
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
    error,
    isLabelHidden: true,
  };

  function selectChoice(index: number) {
    const choice = choices[index];
    if (choice && index !== selectedIndex) {
      onChange({type: choice.type, id: choice.value, ...(type === 'queue' && {skill: null})});
    }
  }

  if (choices.length === 0) {
    const createQueueAction = {
      label: t('queues.create'),
      onPress: () => navigation.navigate('QueueEditor', {}),
    };
    const canCreateQueue = type === 'queue' && route.name !== 'QueueEditor';
    return (
      <Field {...fieldProps}>
        <Banner
          message={t(`routeTargets.empty.${type}`)}
          action={canCreateQueue ? createQueueAction : undefined}
        />
      </Field>
    );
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
          {error}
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
