import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {
  formatPhone,
  listNumbersByTarget,
  listVoiceNumbers,
  type IvrBranch,
  type IvrMenu,
  type PhoneNumber,
  type TargetDirectory,
} from '@domain';
import {formatBusinessHours} from '@features/businessHours';
import {describeTarget} from '@features/routeTargets';
import {IconTile, ListGroup, ListRow, OptionSheet, Spinner, useToast} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import type {EditorModel} from '../EditorModel';

interface MenuNumbersProps {
  menu: IvrMenu;
  numbers: PhoneNumber[];
  directory: TargetDirectory;
}

function ConnectNumberRow({menu, numbers, directory}: MenuNumbersProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const sheet = useDisclosure();
  const {execute, isPending} = useCommand('assignNumber');
  const isPublished = menu.publishedRevision !== null;
  const chooseNumber = numbers.length > 0 ? sheet.open : () => navigation.navigate('BuyNumber');

  async function connectNumber(numberId: string) {
    if ((await execute({numberId, target: {type: 'ivr', id: menu.id}})).isSuccess) {
      toast.showSuccess(t('ivr.numbers.connected'));
    }
  }

  return (
    <>
      <ListRow
        icon="phone-plus-outline"
        tone={isPublished ? 'primary' : 'neutral'}
        title={t(isPublished ? 'ivr.numbers.connect' : 'ivr.numbers.none')}
        subtitle={t(isPublished ? 'ivr.numbers.connectHint' : 'ivr.numbers.publishFirst')}
        trailing={isPending && <Spinner />}
        onPress={isPublished ? chooseNumber : undefined}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('ivr.numbers.connect')}
        subtitle={t('ivr.numbers.connectHint')}
        options={numbers.map(({id, e164, assignedTo}) => ({
          value: id,
          label: formatPhone(e164),
          description: assignedTo
            ? t('ivr.numbers.currentTarget', {name: describeTarget(assignedTo, directory).title})
            : t('numbers.statuses.unassigned'),
        }))}
        value={null}
        onChange={connectNumber}
      />
    </>
  );
}

/** How callers reach the root node: the numbers that lead to the menu, open or closed. */
export function MenuNumbers({menu, numbers, directory}: MenuNumbersProps) {
  const navigation = useNavigation();
  const voiceNumbers = listVoiceNumbers(numbers);
  const connectedNumbers = listNumbersByTarget(voiceNumbers, {type: 'ivr', id: menu.id});
  return (
    <ListGroup>
      {connectedNumbers.map(({id, e164, businessHours}) => (
        <ListRow
          key={id}
          icon="clock-outline"
          tone="success"
          title={formatPhone(e164)}
          subtitle={formatBusinessHours(businessHours, directory)}
          onPress={() => navigation.navigate('NumberDetail', {numberId: id})}
        />
      ))}
      {connectedNumbers.length === 0 && (
        <ConnectNumberRow menu={menu} numbers={voiceNumbers} directory={directory} />
      )}
    </ListGroup>
  );
}

/** How callers reach a nested node: the option of its parent. */
export function ParentOption({model, branch}: {model: EditorModel; branch: IvrBranch}) {
  const {t} = useTranslation();
  const {ancestors, optionIndex} = branch;
  const parent = model.branches.find(({node}) => node === ancestors.at(-1));
  if (!parent || optionIndex === null) {
    return null;
  }
  const digit = parent.node.options[optionIndex]?.digit ?? '';
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile text={digit} tone="accent" />}
        title={t('ivr.editor.parentOption', {digit, name: parent.node.name})}
        subtitle={t('ivr.editor.parentOptionHint')}
        onPress={() => model.openField({branch: parent, field: optionIndex})}
      />
    </ListGroup>
  );
}
