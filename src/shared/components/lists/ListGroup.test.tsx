import {screen, userEvent} from '@testing-library/react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';

function renderQueues(initialRowCount: number) {
  renderWithUi(
    <ListGroup initialRowCount={initialRowCount}>
      <ListRow title="Sales" />
      <ListRow title="Support" />
    </ListGroup>,
  );
}

it('omits the rows after initialRowCount', () => {
  renderQueues(1);

  expect(screen.getByText('Sales')).toBeOnTheScreen();
  expect(screen.queryByText('Support')).toBeNull();
});

it('replaces "Show more" with the remaining rows', async () => {
  renderQueues(1);

  await userEvent.press(screen.getByRole('button', {name: 'Show more'}));

  expect(screen.getByText('Support')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});
