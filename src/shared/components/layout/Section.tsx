import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@shared/theme';
import {formatCount, joinDetails} from '@shared/utils';

import type {ButtonAction} from '../buttons/Button';
import {LinkButton} from '../buttons/LinkButton';
import {Column, Row} from '../primitives/Flex';
import {Caption, Text} from '../primitives/Text';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ButtonAction;
}

export function SectionHeader({title, count, action}: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary">
        {joinDetails(title, count !== undefined && formatCount(count))}
      </Text>
      {action && <LinkButton {...action} size="small" />}
    </Row>
  );
}

export function Section({
  hint,
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps & {hint?: string}>) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
      {hint ? <Caption style={styles.hint}>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {padding: spacing.xs, paddingBottom: spacing.sm},
  hint: {paddingHorizontal: spacing.xs, paddingTop: spacing.sm},
});
