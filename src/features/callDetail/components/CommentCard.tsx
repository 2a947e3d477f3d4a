import {useTranslation} from 'react-i18next';

import type {ReadDocument} from '@core/backend';
import {useHasRole, useSession} from '@core/session';
import {Caption, Column, Icon, IconButton, Row, Text, Touchable} from '@shared/components';
import {useNow} from '@shared/hooks';
import {createStyles, radii, spacing} from '@shared/theme';
import {formatRelativeTime, getFirstName, joinDetails} from '@shared/utils';

import {formatPosition} from '../services/buildTranscriptLines';

export interface CommentActions {
  onPlayFrom?: (positionMs: number) => void;
  onEditComment: (comment: ReadDocument<'reviewComments'>) => void;
}

export function CommentCard({
  comment,
  onPlayFrom,
  onEditComment,
}: CommentActions & {comment: ReadDocument<'reviewComments'>}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const {userId} = useSession();
  const isEditable = useHasRole('supervisor') && comment.authorId === userId;
  const {positionMs} = comment;

  const content = (
    <>
      <Row gap="xs">
        <Icon name="comment-text-outline" size={14} color="accent" />
        <Caption color="accent">
          {joinDetails(
            getFirstName(comment.authorName),
            positionMs !== null && formatPosition(positionMs),
            formatRelativeTime(Math.min(comment.createdAt, now), now),
          )}
        </Caption>
      </Row>
      <Text>{comment.text}</Text>
    </>
  );

  return (
    <Row gap="sm" align="flex-start" style={styles.card}>
      {onPlayFrom && positionMs !== null ? (
        <Touchable style={styles.content} onPress={() => onPlayFrom(positionMs)}>
          {content}
        </Touchable>
      ) : (
        <Column accessible style={styles.content}>
          {content}
        </Column>
      )}
      {isEditable && (
        <IconButton
          icon="pencil-outline"
          color="accent"
          size={24}
          label={t('callDetail.comments.edit')}
          onPress={() => onEditComment(comment)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({tints}) => ({
  card: {padding: spacing.md, borderRadius: radii.input, backgroundColor: tints.accent},
  content: {flex: 1, gap: spacing.xxs},
}));
