import {useTranslation} from 'react-i18next';

import {MAX_NOTE_LENGTH} from '@domain';
import {Button, Sheet, TextField} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {CallControl} from './CallControl';
import {useWrapUpDraft} from '../hooks/useWrapUpDrafts';

export function NoteControl({callId, isDisabled}: {callId: string; isDisabled: boolean}) {
  const {t} = useTranslation();
  const {draft, updateDraft} = useWrapUpDraft(callId);
  const sheet = useDisclosure();
  return (
    <>
      <CallControl
        icon={draft.note ? 'note-check' : 'note-edit-outline'}
        label={t('call.note.label')}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('call.note.title')}
        subtitle={t('call.note.subtitle')}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}>
        <TextField
          label={t('call.note.label')}
          isLabelHidden
          placeholder={t('call.note.placeholder')}
          multiline
          autoFocus
          characterLimit={MAX_NOTE_LENGTH}
          value={draft.note}
          onChangeText={note => updateDraft({note})}
        />
      </Sheet>
    </>
  );
}
