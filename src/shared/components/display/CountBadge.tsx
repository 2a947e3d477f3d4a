import {View} from 'react-native';

import {createStyles, radii} from '@shared/theme';

import {Text} from '../primitives/Text';

const MAX_VISIBLE_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'primary' | 'danger';
}

/** An unread count. Renders nothing for 0. */
export function CountBadge({count, tone = 'primary'}: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="tab" color="onFill" align="center" allowFontScaling={false}>
        {count > MAX_VISIBLE_COUNT ? `${MAX_VISIBLE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  badge: {minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radii.full},
  primary: {backgroundColor: colors.primaryFill},
  danger: {backgroundColor: colors.dangerFill},
}));
