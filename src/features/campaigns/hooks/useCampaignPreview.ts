import {useState} from 'react';

import {useCommandQuery} from '@core/data';
import type {CampaignContent, CampaignPreview, CommandInput} from '@domain';
import {useDebouncedValue} from '@shared/hooks';

import {getSchedule} from '../services/campaignForm';

/** Each preview reads the whole audience, so a burst of edits requests only one. */
const PREVIEW_DELAY_MS = 400;

export type CampaignPreviewState = ReturnType<typeof useCampaignPreview>;

/** Keeps the previous preview as data while the next one loads. */
export function useCampaignPreview(content: CampaignContent) {
  const input: CommandInput<'previewCampaign'> = {
    audienceFilter: content.audienceFilter,
    senderNumberId: content.senderNumberId || null,
    schedule: getSchedule(content),
  };
  const inputJson = JSON.stringify(input);
  const requestedJson = useDebouncedValue(inputJson, PREVIEW_DELAY_MS);
  const query = useCommandQuery('previewCampaign', JSON.parse(requestedJson) as typeof input);
  const [lastPreview, setLastPreview] = useState<CampaignPreview>();
  if (query.data && query.data !== lastPreview) {
    setLastPreview(query.data);
  }

  return {
    data: query.error ? undefined : lastPreview,
    error: query.error,
    isUpdating: inputJson !== requestedJson || query.isLoading || query.isRefreshing,
    retry: query.retry,
  };
}
