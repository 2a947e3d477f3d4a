import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, DetailRow, IconButton, ListGroup, Row, Sheet, Text} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

/** One point of a chart in words. */
export interface ChartReading {
  label: string;
  valueText: string;
}

interface ChartCardProps {
  title: string;
  /** The chart's text alternative. */
  readings: ChartReading[];
  accessory?: ReactNode;
}

export function ChartCard({
  title,
  readings,
  accessory,
  children,
}: PropsWithChildren<ChartCardProps>) {
  const {t} = useTranslation();
  const table = useDisclosure();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {accessory}
        <Row gap="none">
          <IconButton
            icon="table"
            label={t('insights.chart.showTable', {title})}
            color="textSecondary"
            size={24}
            onPress={table.open}
          />
          <Sheet isOpen={table.isOpen} onClose={table.close} title={title}>
            <ListGroup variant="outlined">
              {readings.map(({label, valueText}, index) => (
                <DetailRow key={index} label={label} value={valueText} />
              ))}
            </ListGroup>
          </Sheet>
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});
