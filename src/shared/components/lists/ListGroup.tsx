import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../layout/Card';
import {Divider} from '../primitives/Divider';

/** A card with a divider between its direct children. For unbounded data use GroupedList. */
export function ListGroup({
  variant,
  children,
}: PropsWithChildren<{variant?: 'raised' | 'outlined'}>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant={variant} padding="none" gap="none" style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {overflow: 'hidden'},
});
