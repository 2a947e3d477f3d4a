import {useTranslation} from 'react-i18next';

import type {ReadDocument} from '@core/backend';
import {useAsyncAction, useDatabase} from '@core/data';
import {commentFieldsSchema, MAX_COMMENT_LENGTH} from '@domain';
import {useConfirm} from '@shared/components';
import {FormTextField} from '@shared/forms';
import {FormSheet} from '@shared/forms/FormSheet';

interface CommentSheetProps {
  comment: ReadDocument<'reviewComments'>;
  onClosed: () => void;
}

export function CommentSheet({comment: {id, text}, onClosed}: CommentSheetProps) {
  const {t} = useTranslation();
  const database = useDatabase();
  const requestConfirmation = useConfirm();
  const deleteComment = useAsyncAction(() => database.deleteDocument('reviewComments', id));

  async function removeComment() {
    const isConfirmed = await requestConfirmation({
      title: t('callDetail.comments.removeTitle'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    return isConfirmed && (await deleteComment.execute()).isSuccess;
  }

  return (
    <FormSheet
      title={t('callDetail.comments.edit')}
      schema={commentFieldsSchema}
      defaultValues={{text}}
      submitLabel={t('common.save')}
      onSubmit={fields => database.updateDocument('reviewComments', id, fields)}
      onRemove={removeComment}
      onClosed={onClosed}>
      {({control}) => (
        <FormTextField
          control={control}
          name="text"
          multiline
          label={t('callDetail.comments.label')}
          characterLimit={MAX_COMMENT_LENGTH}
        />
      )}
    </FormSheet>
  );
}
