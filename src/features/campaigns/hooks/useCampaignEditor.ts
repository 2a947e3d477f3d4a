import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useDatabase, useSendCommand} from '@core/data';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import {
  CAMPAIGN_CONTENT_FIELDS,
  EMPTY_AUDIENCE_FILTER,
  MAX_CAMPAIGN_EXPIRY_HOURS,
  MAX_NAME_LENGTH,
  selectSenderNumber,
  type CampaignContent,
  type CampaignDocument,
  type PhoneNumber,
} from '@domain';
import {useConfirm, useDiscardGuard, useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';
import {useGetNow} from '@shared/hooks';

import {useDraftAutosave} from './useDraftAutosave';
import {createCampaignFormSchema} from '../services/campaignForm';

export interface CampaignEditorSource {
  /** Null for a new campaign. */
  campaign: CampaignDocument | null;
  senders: PhoneNumber[];
  isCopy?: boolean;
  tag?: string;
}

function useInitialContent({
  campaign,
  senders,
  isCopy,
  tag,
}: CampaignEditorSource): CampaignContent {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const {defaultNumberId} = useWorkspaceSettings();
  if (!campaign) {
    return {
      name: '',
      senderNumberId: selectSenderNumber(senders, 'sms', null, defaultNumberId)?.id ?? '',
      audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: tag ? [tag] : []},
      body: '',
      localTime: '',
      timezone,
      expiryHours: MAX_CAMPAIGN_EXPIRY_HOURS,
    };
  }
  const content = pick(campaign, CAMPAIGN_CONTENT_FIELDS);
  const copyName = t('campaigns.editor.copyName', {name: campaign.name}).slice(0, MAX_NAME_LENGTH);
  return isCopy ? {...content, name: copyName, localTime: ''} : content;
}

/** A draft is autosaved. A scheduled campaign keeps its stored content until the form is submitted. */
export function useCampaignEditor(source: CampaignEditorSource) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const toast = useToast();
  const storedCampaign = source.isCopy ? null : source.campaign;
  const isDraft = !storedCampaign || storedCampaign.state === 'draft';
  const [campaignId] = useState(() => storedCampaign?.id ?? database.createDocumentId());

  const form = useSchemaForm({
    schema: createCampaignFormSchema(useGetNow()),
    defaultValues: useInitialContent(source),
    onSubmit: async content => {
      await sendCommand('scheduleCampaign', {campaignId, content});
      toast.showSuccess(t(isDraft ? 'campaigns.editor.scheduled' : 'common.saved'));
      navigation.goBack();
    },
  });
  const content = form.watch();

  const deleteDraft = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('campaigns.editor.deleteTitle'),
      message: t('campaigns.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.deleteDocument('campaigns', campaignId);
      navigation.goBack();
    }
  });

  const {saveState, hasSaved} = useDraftAutosave({
    campaignId,
    content,
    isEnabled: isDraft && !form.isSubmitting && !deleteDraft.isPending,
    isInitiallyUnsaved: Boolean(source.isCopy),
  });
  useDiscardGuard(!isDraft && form.hasUnsavedChanges);

  const isStoredDraft = isDraft && (hasSaved || storedCampaign !== null);
  return {
    form,
    content,
    isDraft,
    saveState,
    deleteDraft: isStoredDraft ? deleteDraft.execute : null,
  };
}
