import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {TargetDescription} from '@features/routeTargets';
import {Caption, Card, Column, Icon, IconTile, Row, Text} from '@shared/components';
import {createStyles, radii, spacing} from '@shared/theme';
import {formatPercent} from '@shared/utils';

import {IssueTexts, useIssueOutline} from './IssueTexts';

export const CONNECTOR_WIDTH = 48;
export const KEY_SIZE = 30;
/** Below this window width, a nested row has no room for its icon. */
const MIN_NESTED_ICON_WINDOW_WIDTH = 360;

interface TreeRowProps {
  /** Null for the timeout row. */
  digit: string | null;
  description: TargetDescription;
  share: number | null;
  issueTexts: string[];
  isNested?: boolean;
  /** Ends the connector line at this row. */
  isLast?: boolean;
  onPress: () => void;
}

export function TreeRow({
  digit,
  description: {title, subtitle, warning, icon, tone},
  share,
  issueTexts,
  isNested,
  isLast,
  onPress,
}: TreeRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const outline = useIssueOutline(issueTexts);
  const hasIcon = useWindowDimensions().width >= MIN_NESTED_ICON_WINDOW_WIDTH || !isNested;
  const labelParts = [
    digit !== null && t('ivr.option.key', {digit}),
    title,
    subtitle,
    warning,
    share !== null && t('ivr.editor.share', {share: formatPercent(share)}),
    ...issueTexts,
  ];

  return (
    <Row gap="none" align="stretch">
      {isNested && (
        <View style={[styles.connector, styles.parentConnector]}>
          <View style={styles.line} />
        </View>
      )}
      <View aria-hidden style={styles.connector}>
        <View style={[styles.line, isLast && styles.lastLine]} />
        <View style={styles.key}>
          {digit === null || digit === '*' ? (
            <Icon name={digit ? 'asterisk' : 'timer-sand'} size={15} color="surface" />
          ) : (
            <Text variant="title" color="surface" allowFontScaling={false}>
              {digit}
            </Text>
          )}
        </View>
      </View>
      <Card
        padding="none"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.card, outline]}>
        <Row>
          {hasIcon && <IconTile icon={icon} tone={tone} />}
          <Column flex={1} gap="xxs">
            <Text variant="title">{title}</Text>
            <Caption numberOfLines={2}>{subtitle}</Caption>
          </Column>
          {share !== null && <Caption isTabular>{formatPercent(share)}</Caption>}
        </Row>
        {warning ? <IssueTexts texts={[warning]} tone="warning" /> : null}
        <IssueTexts texts={issueTexts} />
      </Card>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  connector: {width: CONNECTOR_WIDTH, alignItems: 'center', justifyContent: 'center'},
  parentConnector: {marginRight: -spacing.xs},
  line: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: 0,
    width: 2,
    backgroundColor: colors.disabled,
  },
  lastLine: {bottom: '50%'},
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  card: {
    flex: 1,
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
}));
