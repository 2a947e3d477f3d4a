import type {ComponentProps, ReactNode} from 'react';

import {RowTitle} from '../display/RowTitle';
import {Column, Row} from '../primitives/Flex';
import {Caption} from '../primitives/Text';

interface CardHeaderProps extends Omit<ComponentProps<typeof Row>, 'children'> {
  leading: ReactNode;
  title: string;
  subtitle: ReactNode;
  trailing?: ReactNode;
}

/** A ListRow's content without its padding, for the top of a Card. */
export function CardHeader({leading, title, subtitle, trailing, ...rowProps}: CardHeaderProps) {
  return (
    <Row {...rowProps}>
      {leading}
      <Column flex={1} gap="xxs">
        <RowTitle>{title}</RowTitle>
        <Caption>{subtitle}</Caption>
      </Column>
      {trailing}
    </Row>
  );
}
