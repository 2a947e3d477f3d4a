import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import {MAX_NAME_LENGTH} from '@domain';
import {Card, IconButton, ListGroup, Screen, Text} from '@shared/components';
import {FormTextField, SubmitButton} from '@shared/forms';

import {AudienceCard} from './AudienceCard';
import {DeliverySummary} from './DeliverySummary';
import {MessageCard} from './MessageCard';
import {MessagePreview} from './MessagePreview';
import {ScheduleRow} from './ScheduleRow';
import {SenderRow} from './SenderRow';
import {useCampaignEditor, type CampaignEditorSource} from '../hooks/useCampaignEditor';
import {useCampaignPreview} from '../hooks/useCampaignPreview';

/** These fields are not text inputs, so a failed submit cannot reveal them by moving the focus. */
const PICKER_FIELDS = ['senderNumberId', 'localTime'] as const;

export function CampaignForm({source}: {source: CampaignEditorSource}) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const {form, content, isDraft, saveState, deleteDraft} = useCampaignEditor(source);
  const preview = useCampaignPreview(content);
  const sample = preview.data?.sample ?? [];
  const recipient = sample.find(({firstName}) => firstName) ?? sample[0];
  const recipientCount = preview.isUpdating ? 0 : (preview.data?.recipientCount ?? 0);
  const scheduleLabel =
    recipientCount > 0
      ? t('campaigns.editor.scheduleFor', {count: recipientCount})
      : t('campaigns.editor.schedule');

  async function submitForm() {
    await form.submit();
    if (PICKER_FIELDS.some(name => form.getFieldState(name).invalid)) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <Screen
      title={content.name.trim() || t('campaigns.create')}
      subtitle={
        saveState && (
          <Text color={saveState === 'failed' ? 'danger' : undefined}>
            {t(`campaigns.editor.saveStates.${saveState}`)}
          </Text>
        )
      }
      backButton="close"
      scrollRef={scrollRef}
      actions={
        deleteDraft && (
          <IconButton
            icon="trash-can-outline"
            label={t('campaigns.editor.delete')}
            onPress={() => deleteDraft()}
          />
        )
      }
      footer={
        <SubmitButton
          form={{...form, submit: submitForm}}
          label={isDraft ? scheduleLabel : t('campaigns.editor.saveChanges')}
        />
      }>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('campaigns.editor.name')}
          placeholder={t('campaigns.editor.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <ListGroup>
        <SenderRow control={form.control} />
        <ScheduleRow control={form.control} onChange={() => form.trigger('localTime')} />
      </ListGroup>
      <AudienceCard control={form.control} preview={preview} />
      <MessageCard control={form.control} recipient={recipient} />
      <MessagePreview content={content} recipient={recipient} />
      {preview.data && <DeliverySummary content={content} preview={preview.data} />}
    </Screen>
  );
}
