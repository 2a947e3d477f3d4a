import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {RouteTarget} from '@domain';
import {IconTile, Row, Text, Touchable} from '@shared/components';
import {COMPACT_MAX_FONT_SCALE, spacing} from '@shared/theme';

import {TARGET_STYLES} from '../describeTarget';

const TARGET_TYPES = ['queue', 'ivr', 'user', 'voicemail', 'message'] as const;
const TILE_SIZE = 46;

interface TargetTypeControlProps {
  value: RouteTarget['type'];
  onChange: (type: RouteTarget['type']) => void;
}

export function TargetTypeControl({value, onChange}: TargetTypeControlProps) {
  const {t} = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('routeTargets.typeLabel')} gap="none">
      {TARGET_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={styles.item}>
          <IconTile
            icon={TARGET_STYLES[type].icon}
            tone="neutral"
            size={TILE_SIZE}
            isFilled={type === value}
          />
          <Text
            variant="tab"
            color={type === value ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(`routeTargets.types.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {flex: 1, alignItems: 'center', gap: spacing.xs},
});
