import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useSendCommand} from '@core/data';
import {useObservable} from '@core/observable';
import {useServices} from '@core/services';
import {
  findIvrIssues,
  type IvrIssue,
  type IvrMenu,
  type IvrTree,
  type TargetDirectory,
} from '@domain';
import {useToast} from '@shared/components';

import {DraftAutosaver} from '../services/DraftAutosaver';

export function useIvrDraft(menu: IvrMenu, directory: TargetDirectory) {
  const {t} = useTranslation();
  const toast = useToast();
  const sendCommand = useSendCommand();
  const {connectivity} = useServices();
  const menuId = menu.id;
  const [autosaver] = useState(
    () => new DraftAutosaver(menu, request => sendCommand('saveIvrDraft', {...request, menuId})),
  );
  const {tree, stored, isSaving, error} = useObservable(autosaver.state);
  const [refusal, setRefusal] = useState<{tree: IvrTree; issues: IvrIssue[]} | null>(null);

  useEffect(
    () => connectivity.isOnline.subscribe(isOnline => isOnline && autosaver.saveChanges()),
    [connectivity, autosaver],
  );

  const publishAction = useAsyncAction(async () => {
    const revision = await autosaver.saveChanges();
    if (revision !== null) {
      const {issues} = await sendCommand('publishIvrMenu', {menuId, revision});
      setRefusal(issues.length > 0 ? {tree, issues} : null);
      if (issues.length === 0) {
        toast.showSuccess(t('ivr.editor.publishedToast'));
      }
    }
  });

  const discardAction = useAsyncAction(async () => {
    const revision = await autosaver.saveChanges();
    if (revision !== null) {
      autosaver.loadDraft(await sendCommand('discardIvrDraft', {menuId, revision}));
      setRefusal(null);
    }
  });

  /** Issues appear once publishing has been refused, and each disappears as it is fixed. */
  function listIssues(): IvrIssue[] {
    if (!refusal) {
      return [];
    }
    return refusal.tree === tree ? refusal.issues : findIvrIssues({menuId, tree}, directory);
  }

  // While a request is running or unconfirmed, a newer revision may be this editor's own.
  const isSettled = !isSaving && !error && !discardAction.isPending;
  return {
    tree,
    autosaver,
    isSaving,
    saveError: error,
    hasConflict: error?.code === 'ivrMenuChanged' || (isSettled && menu.revision > stored.revision),
    isPublished: isSettled && menu.publishedRevision === stored.revision,
    issues: listIssues(),
    publishAction,
    discardAction,
  };
}

export type IvrDraft = ReturnType<typeof useIvrDraft>;
