import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAccount} from '@core/session';
import {Button, Caption, Card} from '@shared/components';

interface NoWorkspaceOptionsProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function NoWorkspaceOptions({isRefreshing, onRefresh}: NoWorkspaceOptionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const email = useAccount()?.email ?? '';
  return (
    <>
      <Button
        icon="plus"
        label={t('auth.workspaces.create')}
        onPress={() => navigation.navigate('CreateWorkspace')}
      />
      <Card variant="outlined" title={t('auth.workspaces.joinTitle')}>
        <Caption>{t('auth.workspaces.joinHint', {email})}</Caption>
        <Button
          variant="tinted"
          icon="refresh"
          label={t('auth.workspaces.checkAgain')}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      </Card>
    </>
  );
}
