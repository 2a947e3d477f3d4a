import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useVisibleItems} from '@shared/hooks';

import {ListRow} from './ListRow';
import {Card} from '../layout/Card';
import {Divider} from '../primitives/Divider';
import {Text} from '../primitives/Text';

interface ListGroupProps extends PropsWithChildren {
  variant?: 'raised' | 'outlined';
  /** Later children mount only when the user presses "Show more". */
  initialRowCount?: number;
}

function ShowMoreRow({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const title = <Text color="primary">{t('common.showMore')}</Text>;
  return <ListRow title={title} hasChevron={false} onPress={onPress} />;
}

/** A card with a divider between its direct children. For unbounded data use GroupedList. */
export function ListGroup({variant, initialRowCount = Infinity, children}: ListGroupProps) {
  const allRows = Children.toArray(children).filter(isValidElement);
  const {visibleItems, hasMore, showMoreItems} = useVisibleItems(allRows, initialRowCount);
  const rows = hasMore
    ? [...visibleItems, <ShowMoreRow key="more" onPress={showMoreItems} />]
    : visibleItems;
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
