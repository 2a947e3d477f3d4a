import {useTranslation} from 'react-i18next';

import {useCommandQuery} from '@core/data';
import {useAccount} from '@core/session';
import {
  Button,
  Caption,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '@shared/components';

import {ConfirmIdentitySheet} from '../components/ConfirmIdentitySheet';
import {useDeleteAccount} from '../hooks/useDeleteAccount';
import {useIdentityConfirmation} from '../hooks/useIdentityConfirmation';

const CONSEQUENCES = [
  {key: 'signIn', icon: 'key-remove'},
  {key: 'workspaces', icon: 'exit-to-app'},
  {key: 'soleWorkspaces', icon: 'domain-remove'},
  {key: 'history', icon: 'history'},
] as const;

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const email = useAccount()?.email;
  const hasPassword = useCommandQuery('getSignInMethods', {}).data?.hasPassword ?? false;
  const {runAfterConfirmation, sheetProps} = useIdentityConfirmation();
  const {confirmDeletion, isDeleting} = useDeleteAccount();

  return (
    <Screen
      title={t('accounts.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('accounts.deletion.submit')}
          isLoading={isDeleting}
          onPress={() => runAfterConfirmation(confirmDeletion)}
        />
      }>
      <Column align="center" padding="md">
        <IconTile icon="account-remove-outline" tone="danger" size={64} isRound />
        <Column gap="xs">
          <Text variant="header" align="center">
            {t('accounts.deletion.heading')}
          </Text>
          <Caption align="center">{email}</Caption>
        </Column>
      </Column>
      <ListGroup>
        {CONSEQUENCES.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`accounts.deletion.${key}.title`)}
            subtitle={t(`accounts.deletion.${key}.description`)}
          />
        ))}
      </ListGroup>
      <ConfirmIdentitySheet {...sheetProps} hasPassword={hasPassword} />
    </Screen>
  );
}
