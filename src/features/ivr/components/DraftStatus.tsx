import {useTranslation} from 'react-i18next';

import type {IvrMenu} from '@domain';
import {Badge, Banner, Button, ButtonRow} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

import type {IvrDraft} from '../hooks/useIvrDraft';

export function PublicationBadge({isPublished}: {isPublished: boolean}) {
  const {t} = useTranslation();
  return isPublished ? (
    <Badge tone="success" label={t('ivr.live')} />
  ) : (
    <Badge tone="warning" label={t('ivr.draft')} />
  );
}

interface DraftFooterProps {
  menu: IvrMenu;
  draft: IvrDraft;
  onSimulate: () => void;
}

/** The editor's main actions, under the reason that the draft is not saved or published. */
export function DraftFooter({menu, draft, onSimulate}: DraftFooterProps) {
  const {t} = useTranslation();
  const {autosaver, saveError, issues, isPublished, publishAction} = draft;

  if (draft.hasConflict) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('ivr.conflict.title')}
          message={t('ivr.conflict.message')}
        />
        <ButtonRow>
          <Button
            variant="outline"
            label={t('ivr.conflict.overwrite')}
            onPress={() => autosaver.overwriteDraft(menu)}
          />
          <Button label={t('ivr.conflict.load')} onPress={() => autosaver.loadDraft(menu)} />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      {saveError && (
        <Banner
          tone="danger"
          title={t('ivr.editor.notSaved')}
          message={getErrorMessage(saveError)}
          action={{label: t('common.retry'), onPress: () => autosaver.saveChanges()}}
        />
      )}
      {!saveError && issues.length > 0 && (
        <Banner tone="danger" message={t('ivr.issues.summary', {count: issues.length})} />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon="play-outline"
          label={t('ivr.simulation.title')}
          onPress={onSimulate}
        />
        <Button
          label={t(isPublished ? 'ivr.editor.published' : 'ivr.editor.publish')}
          isDisabled={isPublished}
          isLoading={publishAction.isPending && !isPublished}
          onPress={publishAction.execute}
        />
      </ButtonRow>
    </>
  );
}
