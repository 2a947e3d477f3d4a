import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import type {Call} from '@domain';
import {getHitSlop, Icon, Text, Touchable} from '@shared/components';
import {createStyles, radii, spacing} from '@shared/theme';
import {formatTimeOfDay, joinDetails} from '@shared/utils';

const PILL_HEIGHT = 34;

const CALL_KINDS = {
  inbound: {name: 'phone-incoming', color: 'success'},
  missed: {name: 'phone-missed', color: 'danger'},
  outbound: {name: 'phone-outgoing', color: 'primary'},
  unanswered: {name: 'phone-outgoing', color: 'textSecondary'},
} as const;

function getCallKind({direction, answeredAt}: Call): keyof typeof CALL_KINDS {
  if (answeredAt !== null) {
    return direction;
  }
  return direction === 'inbound' ? 'missed' : 'unanswered';
}

export function CallItem({call}: {call: Call}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timezone} = useWorkspace();
  const styles = useStyles();
  const kind = getCallKind(call);
  return (
    <Touchable
      hitSlop={getHitSlop(PILL_HEIGHT)}
      onPress={() => navigation.navigate('CallDetail', {callId: call.id})}
      style={styles.pill}>
      <Icon {...CALL_KINDS[kind]} size={16} />
      <Text variant="caption" weight="medium">
        {joinDetails(
          t(`messages.thread.calls.${kind}`),
          call.queueName,
          formatTimeOfDay(call.startedAt, timezone),
        )}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    minHeight: PILL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
