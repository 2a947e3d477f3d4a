import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useWorkspace} from '@core/workspace';
import {ListRow, useConfirm} from '@shared/components';

/** WorkspaceProvider returns to the picker once the member document is deleted. */
export function LeaveWorkspaceRow() {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useCommand('leaveWorkspace');

  async function leaveWorkspace() {
    const isConfirmed = await requestConfirmation({
      title: t('workspace.leave.title', {name}),
      message: t('workspace.leave.message'),
      confirmLabel: t('workspace.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await execute({});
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
