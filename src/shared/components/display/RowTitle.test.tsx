import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {RowTitle} from './RowTitle';

const NAME = 'Maximiliana Featherstonehaugh-Wolkenberg';

it.each([
  {width: 120, expectedLineCount: 1},
  {width: 340, expectedLineCount: 3},
])(
  'limits a long surname to $expectedLineCount lines at width $width',
  ({width, expectedLineCount}) => {
    renderWithUi(<RowTitle numberOfLines={3}>{NAME}</RowTitle>);

    fireEvent(screen.getByText(NAME), 'layout', {nativeEvent: {layout: {width}}});

    expect(screen.getByText(NAME)).toHaveProp('numberOfLines', expectedLineCount);
  },
);
