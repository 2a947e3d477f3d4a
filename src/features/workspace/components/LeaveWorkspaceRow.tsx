import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {exitWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import {useWorkspace} from '@core/workspace';
import {ListRow, useConfirm} from '@shared/components';

/** WorkspaceProvider returns to the picker once the member document is deleted. */
export function LeaveWorkspaceRow() {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const requestConfirmation = useConfirm();
  const dispatch = useAppDispatch();
  const {execute, isPending} = useAsyncAction(() => dispatch(exitWorkspace('leaveWorkspace')));

  async function leaveWorkspace() {
    const isConfirmed = await requestConfirmation({
      title: t('workspace.leave.title', {name}),
      message: t('workspace.leave.message'),
      confirmLabel: t('workspace.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await execute();
    }
  }

  return (
    <ListRow
      icon="exit-run"
      title={t('workspace.leave.action')}
      isDestructive
      isDisabled={isPending}
      onPress={leaveWorkspace}
    />
  );
}
