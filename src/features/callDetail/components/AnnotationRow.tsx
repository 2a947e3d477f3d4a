import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Touchable} from '@shared/components';
import {createStyles, radii, spacing} from '@shared/theme';

import {CommentCard, type CommentActions} from './CommentCard';
import {TranscriptLineText} from './TranscriptLineText';
import type {TranscriptLine} from '../services/buildTranscriptLines';
import type {Annotation} from '../services/mergeAnnotations';

interface LineProps extends Pick<CommentActions, 'onPlayFrom'> {
  line: TranscriptLine;
  isActive: boolean;
}

function Line({line, isActive, onPlayFrom}: LineProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const style = [styles.line, isActive && styles.activeLine];
  if (!onPlayFrom) {
    return (
      <View accessible style={style}>
        <TranscriptLineText line={line} />
      </View>
    );
  }
  return (
    <Touchable
      aria-selected={isActive}
      accessibilityHint={t('callDetail.transcript.playHint')}
      style={style}
      onPress={() => onPlayFrom(line.positionMs)}>
      <TranscriptLineText line={line} />
    </Touchable>
  );
}

interface AnnotationRowProps extends CommentActions {
  annotation: Annotation;
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows form one card. */
export function AnnotationRow({
  annotation,
  isActive,
  isFirst,
  isLast,
  ...actions
}: AnnotationRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {annotation.type === 'line' ? (
        <Line line={annotation} isActive={isActive} onPlayFrom={actions.onPlayFrom} />
      ) : (
        <View style={styles.comment}>
          <CommentCard comment={annotation} {...actions} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, tints}) => ({
  row: {paddingHorizontal: spacing.sm, backgroundColor: colors.surface},
  firstRow: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  line: {padding: spacing.sm, borderRadius: radii.input},
  activeLine: {backgroundColor: tints.primary},
  comment: {padding: spacing.sm},
}));
