import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import type {IvrMenu} from '@domain';
import {useDeleteTarget} from '@features/routeTargets';
import {LinkButton, Row, useConfirm} from '@shared/components';

import type {IvrDraft} from '../hooks/useIvrDraft';

export function MenuActions({menu, draft}: {menu: IvrMenu; draft: IvrDraft}) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const {deleteTarget, isDeleting} = useDeleteTarget({
    name: menu.name,
    message: t('ivr.editor.deleteMessage'),
    sendDeleteCommand: () => sendCommand('deleteIvrMenu', {menuId: menu.id}),
  });

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('ivr.editor.discardTitle'),
      message: t('ivr.editor.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.discardAction.execute();
    }
  }

  return (
    <Row gap="xl" padding="sm" justify="center" isWrapping>
      {menu.publishedRevision !== null && !draft.isPublished && (
        <LinkButton
          size="small"
          label={t('ivr.editor.discard')}
          isLoading={draft.discardAction.isPending}
          onPress={discardDraft}
        />
      )}
      <LinkButton
        size="small"
        tone="danger"
        label={t('ivr.editor.delete')}
        isLoading={isDeleting}
        onPress={deleteTarget}
      />
    </Row>
  );
}
