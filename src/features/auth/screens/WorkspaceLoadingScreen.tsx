import {useTranslation} from 'react-i18next';

import type {AppError} from '@core/errors';
import {Column, ErrorView, Logo, Screen, Spinner, Text} from '@shared/components';

import {SignOutLink} from '../components/SignOutLink';

interface WorkspaceLoadingScreenProps {
  error: AppError | null;
  onRetry: () => void;
}

export function WorkspaceLoadingScreen({error, onRetry}: WorkspaceLoadingScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen background="waves">
      <Column flex={1} justify="center">
        {error ? (
          <Column>
            <ErrorView error={error} onRetry={onRetry} />
            <SignOutLink />
          </Column>
        ) : (
          <Column gap="xl" align="center">
            <Logo />
            <Text color="textSecondary">{t('auth.workspaces.opening')}</Text>
            <Spinner />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
