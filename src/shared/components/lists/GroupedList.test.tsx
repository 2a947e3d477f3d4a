import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {GroupedList} from './GroupedList';
import {ListRow} from './ListRow';

function RemovableNameList() {
  const [names, setNames] = useState(['Lena', 'Omar']);
  return (
    <GroupedList
      items={names}
      getKey={name => name}
      renderItem={name => <ListRow title={name} onPress={() => setNames(['Lena'])} />}
    />
  );
}

it('ignores a layout event that arrives after its row was removed', async () => {
  renderWithUi(<RemovableNameList />);
  const row = await screen.findByRole('button', {name: 'Omar'});
  const cell = screen.root.find(({type, props}) => typeof type === 'string' && props.index === 1);
  const {onLayout} = cell.props;

  fireEvent.press(row);

  expect(() => onLayout({nativeEvent: {layout: {width: 288, height: 52}}})).not.toThrow();
});
