import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {ReadDocument} from '@core/backend';
import {Card, Section} from '@shared/components';

import {CommentCard, type CommentActions} from './CommentCard';

export function CommentSection({
  comments = [],
  ...actions
}: CommentActions & {comments?: ReadDocument<'reviewComments'>[]}) {
  const {t} = useTranslation();
  if (comments.length === 0) {
    return null;
  }
  return (
    <Section title={t('callDetail.comments.title')} count={comments.length}>
      <Card gap="sm">
        {sortBy(comments, ['createdAt']).map(comment => (
          <CommentCard key={comment.id} comment={comment} {...actions} />
        ))}
      </Card>
    </Section>
  );
}
