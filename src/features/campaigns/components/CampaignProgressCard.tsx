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
  const {width, fontScale} = useWindowDimensions();
  const widestCellWidth = Math.max(
    MIN_CELL_WIDTH,
    formatCount(counts.targeted).length * DIGIT_WIDTH,
  );
  const fitsFourColumns = 4 * widestCellWidth * fontScale <= width - 4 * spacing.lg;
  const cellStyle = fitsFourColumns ? styles.quarterCell : styles.halfCell;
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
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  quarterCell: {width: '25%'},
  halfCell: {width: '50%'},
});
