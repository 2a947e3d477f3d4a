import {useTranslation} from 'react-i18next';

import {useAccount} from '@core/session';
import {Banner, Button, ErrorBanner, ListGroup, QueryView, Screen} from '@shared/components';

import {WorkspaceLoadingScreen} from './WorkspaceLoadingScreen';
import {AuthLayout} from '../components/AuthLayout';
import {MembershipRow} from '../components/MembershipRow';
import {SignOutLink} from '../components/SignOutLink';
import {useWorkspacePicker} from '../hooks/useWorkspacePicker';

export function WorkspacePickerScreen() {
  const {t} = useTranslation();
  const email = useAccount()?.email ?? '';
  const {memberships, currentId, openingId, removedWorkspaceName, ...picker} = useWorkspacePicker();

  if (picker.isResolving) {
    return <WorkspaceLoadingScreen error={memberships.error} onRetry={memberships.retry} />;
  }

  const content = (
    <>
      <ErrorBanner error={picker.openError} />
      <QueryView
        query={memberships}
        empty={
          <Button
            label={t('auth.workspaces.checkAgain')}
            icon="refresh"
            variant="outline"
            isLoading={memberships.isRefreshing}
            onPress={memberships.retry}
          />
        }>
        {membershipList => (
          <ListGroup variant={currentId ? 'raised' : 'outlined'}>
            {membershipList.map(membership => (
              <MembershipRow
                key={membership.workspaceId}
                membership={membership}
                isCurrent={membership.workspaceId === currentId}
                isOpening={membership.workspaceId === openingId}
                onPress={() => picker.openMembership(membership)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );

  if (currentId) {
    return <Screen title={t('auth.workspaces.switchTitle')}>{content}</Screen>;
  }
  const variant = memberships.data?.length === 0 ? 'none' : 'choose';
  return (
    <AuthLayout
      title={t(`auth.workspaces.${variant}.title`)}
      subtitle={t(`auth.workspaces.${variant}.subtitle`, {email})}>
      {removedWorkspaceName && (
        <Banner tone="warning" title={t('auth.workspaces.removed', {name: removedWorkspaceName})} />
      )}
      {content}
      <SignOutLink />
    </AuthLayout>
  );
}
