import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useDatabase, useIsOnline} from '@core/data';
import {useSession} from '@core/session';
import type {CampaignContent} from '@domain';
import {useConfirmDiscard} from '@shared/components';
import {useGetNow} from '@shared/hooks';

const AUTOSAVE_DELAY_MS = 800;

interface DraftAutosaveOptions {
  campaignId: string;
  content: CampaignContent;
  isEnabled: boolean;
  /** Saves the initial content too, instead of waiting for the first edit. */
  isInitiallyUnsaved: boolean;
}

/** Saves the draft after each edit and before the screen closes. Asks to discard if that fails. */
export function useDraftAutosave({
  campaignId,
  content,
  isEnabled,
  isInitiallyUnsaved,
}: DraftAutosaveOptions) {
  const navigation = useNavigation();
  const database = useDatabase();
  const confirmDiscard = useConfirmDiscard();
  const getNow = useGetNow();
  const isOnline = useIsOnline();
  const {userId} = useSession();
  const contentJson = JSON.stringify(content);
  const [savedJson, setSavedJson] = useState(isInitiallyUnsaved ? null : contentJson);
  const [hasSaved, setHasSaved] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasUnsavedChanges = isEnabled && contentJson !== savedJson;

  const saveDraft = useCallback(async (): Promise<boolean> => {
    try {
      await database.setDocument('campaigns', campaignId, {
        ...(JSON.parse(contentJson) as CampaignContent),
        id: campaignId,
        state: 'draft',
        ownerId: userId,
        updatedAt: getNow(),
      });
    } catch {
      setHasFailed(true);
      return false;
    }
    setSavedJson(contentJson);
    setHasSaved(true);
    setHasFailed(false);
    return true;
  }, [campaignId, contentJson, database, getNow, userId]);

  // isOnline is a dependency so that a failed save is repeated on reconnecting.
  useEffect(() => {
    if (hasUnsavedChanges) {
      const timeout = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [hasUnsavedChanges, isOnline, saveDraft]);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if ((await saveDraft()) || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function getSaveState() {
    if (hasUnsavedChanges) {
      return hasFailed ? 'failed' : 'saving';
    }
    return hasSaved ? 'saved' : null;
  }

  return {saveState: getSaveState(), hasSaved} as const;
}
