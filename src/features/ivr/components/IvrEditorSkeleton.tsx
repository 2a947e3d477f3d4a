import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';

import {CardSkeleton, Column, ListSkeleton, Row, Skeleton} from '@shared/components';

import {CONNECTOR_WIDTH, KEY_SIZE} from './TreeRow';

const OPTION_COUNT = 3;

export function IvrEditorSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <CardSkeleton height={64} />
      {range(OPTION_COUNT).map(index => (
        <Row key={index} gap="none">
          <View style={styles.connector}>
            <Skeleton height={KEY_SIZE}>
              <Circle cx="50%" cy="50%" r={KEY_SIZE / 2} />
            </Skeleton>
          </View>
          <Column flex={1}>
            <ListSkeleton rowCount={1} />
          </Column>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  connector: {width: CONNECTOR_WIDTH},
});
