import type {ReactNode} from 'react';

import {Column} from '../primitives/Flex';
import {Text} from '../primitives/Text';

interface HeadlineProps {
  title: string;
  subtitle?: ReactNode;
  align?: 'left' | 'center';
  variant?: 'display' | 'figure';
}

/** The large text that opens a screen, such as the greeting. */
export function Headline({title, subtitle, align, variant = 'display'}: HeadlineProps) {
  return (
    <Column gap="xs">
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
