import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '@shared/theme';

import {Column} from '../primitives/Flex';
import {Caption, Text} from '../primitives/Text';

interface MessageBubbleProps {
  text: string;
  isOutgoing?: boolean;
  caption?: ReactNode;
}

export function MessageBubble({text, isOutgoing, caption}: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
        <Text selectable color={isOutgoing ? 'onFill' : 'text'}>
          {text}
        </Text>
      </View>
      {caption ? <Caption align={isOutgoing ? 'right' : 'left'}>{caption}</Caption> : null}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  bubble: {maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.bubble},
  outgoing: {borderBottomRightRadius: spacing.xs, backgroundColor: colors.primaryFill},
  incoming: {borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface},
}));
