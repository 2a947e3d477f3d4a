import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Campaign, CampaignCountName} from '@domain';
import {Card, Column, SegmentedBar, Stat} from '@shared/components';
import {spacing} from '@shared/theme';
import {formatCount} from '@shared/utils';

import {CampaignRow} from './CampaignRow';

const MAIN_COUNTS: CampaignCountName[] = ['targeted', 'sent', 'delivered', 'failed'];
const OTHER_COUNTS: CampaignCountName[] = ['held', 'skipped', 'replied', 'optedOut'];

/** The widths of the longest label with its gap and of one digit, at the default text size. */
const MIN_CELL_WIDTH = 70;
const DIGIT_WIDTH = 14;

/** Four columns if they fit, else two. A single row needs no aligned columns, so it fits sooner. */
function useCellStyle(largestCount: number, isSingleRow: boolean) {
  const {width, fontScale} = useWindowDimensions();
  const countWidth = formatCount(largestCount).length * DIGIT_WIDTH;
  const cellWidth = isSingleRow ? countWidth : Math.max(MIN_CELL_WIDTH, countWidth);
  if (4 * cellWidth * fontScale > width - 4 * spacing.lg) {
    return styles.halfCell;
  }
  return isSingleRow ? undefined : styles.quarterCell;
}

interface CampaignProgressCardProps {
  campaign: Campaign;
  onPress?: () => void;
  /** Adds the second row of counts and makes each count a button. */
  onPressCount?: (countName: CampaignCountName) => void;
}

export function CampaignProgressCard({campaign, onPress, onPressCount}: CampaignProgressCardProps) {
  const {t} = useTranslation();
  const {counts} = campaign;
  const countNames = onPressCount ? [...MAIN_COUNTS, ...OTHER_COUNTS] : MAIN_COUNTS;
  const cellStyle = useCellStyle(counts.targeted, !onPressCount);
  const barSegments = [
    {countName: 'delivered', value: counts.delivered, tone: 'success'},
    {countName: 'sent', value: counts.sent - counts.delivered, tone: 'primary'},
    {countName: 'unconfirmed', value: counts.unconfirmed, tone: 'warning'},
    {countName: 'failed', value: counts.failed, tone: 'danger'},
    {countName: 'skipped', value: counts.skipped, tone: 'neutral'},
  ] as const;

  return (
    <Card padding="none" gap="none" onPress={onPress}>
      <CampaignRow campaign={campaign} />
      <Column style={styles.content}>
        <SegmentedBar
          total={counts.targeted}
          segments={barSegments.map(({countName, ...segment}) => ({
            ...segment,
            label: `${formatCount(counts[countName])} ${t(`campaigns.counts.${countName}`)}`,
          }))}
        />
        <View style={styles.grid}>
          {countNames.map(countName => (
            <View key={countName} style={cellStyle}>
              <Stat
                align="left"
                value={formatCount(counts[countName])}
                label={t(`campaigns.counts.${countName}`)}
                onPress={onPressCount && (() => onPressCount(countName))}
              />
            </View>
          ))}
        </View>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  quarterCell: {width: '25%'},
  halfCell: {width: '50%'},
});
