import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useAccount} from '@core/session';
import {Banner, ErrorBanner, LinkButton, Row, Screen} from '@shared/components';

import {WorkspaceLoadingScreen} from './WorkspaceLoadingScreen';
import {AuthLayout} from '../components/AuthLayout';
import {NoWorkspaceOptions} from '../components/NoWorkspaceOptions';
import {SignOutLink} from '../components/SignOutLink';
import {WorkspaceOptions} from '../components/WorkspaceOptions';
import {useWorkspacePicker} from '../hooks/useWorkspacePicker';

export function WorkspacePickerScreen({navigation}: RouteProps<'WorkspacePicker'>) {
  const {t} = useTranslation();
  const email = useAccount()?.email ?? '';
  const picker = useWorkspacePicker();
  const {memberships, formerWorkspaceName, exitReason, refreshLists} = picker;

  if (picker.isResolving) {
    return <WorkspaceLoadingScreen error={memberships.error} onRetry={refreshLists} />;
  }
  if (picker.currentId) {
    return (
      <Screen title={t('auth.workspaces.switchTitle')} onRefresh={refreshLists}>
        <ErrorBanner error={picker.error} />
        <WorkspaceOptions picker={picker} />
      </Screen>
    );
  }

  const hasMemberships = Boolean(memberships.data?.length);
  const isEmpty = !hasMemberships && picker.invitations.length === 0;
  const listTitle = hasMemberships
    ? t('auth.workspaces.choose.title')
    : t('auth.workspaces.invitedTitle');
  return (
    <AuthLayout
      title={isEmpty ? t('auth.workspaces.emptyTitle') : listTitle}
      subtitle={
        isEmpty ? t('auth.workspaces.emptySubtitle') : t('auth.workspaces.choose.subtitle', {email})
      }>
      {formerWorkspaceName && (
        <Banner
          tone={exitReason === 'removed' ? 'warning' : 'success'}
          title={t(`auth.workspaces.exitReasons.${exitReason}`, {name: formerWorkspaceName})}
        />
      )}
      <ErrorBanner error={picker.error} />
      {isEmpty ? (
        <NoWorkspaceOptions isRefreshing={picker.isRefreshing} onRefresh={refreshLists} />
      ) : (
        <WorkspaceOptions picker={picker} />
      )}
      <Row justify="center" gap="xxl">
        <SignOutLink />
        {!hasMemberships && (
          <LinkButton
            tone="danger"
            label={t('accounts.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </Row>
    </AuthLayout>
  );
}
