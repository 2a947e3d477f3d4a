import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {ErrorCard} from './ErrorView';
import {QueryView, type QueryState} from './QueryView';
import {Text} from '../primitives/Text';

function renderQuery(query: Partial<QueryState<string[]>>) {
  renderWithUi(
    <QueryView
      query={{data: undefined, isLoading: false, ...query}}
      skeleton={<Text>Skeleton</Text>}
      empty={<Text>No calls yet</Text>}>
      {names => <Text>{names.join()}</Text>}
    </QueryView>,
  );
}

it('shows the skeleton while loading', () => {
  renderQuery({isLoading: true});

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

it('shows the empty view for a confirmed empty result', () => {
  renderQuery({data: []});

  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
});

it('treats an empty result from the cache as offline', () => {
  renderQuery({data: [], isFromCache: true});

  expect(screen.getByText('Can’t reach Dialtide')).toBeOnTheScreen();
});

it('keeps showing data after an error', () => {
  renderQuery({data: ['Lena'], error: {code: 'timeout'}});

  expect(screen.getByText('Lena')).toBeOnTheScreen();
});

it('offers a retry after an error without data', () => {
  const retry = jest.fn();
  renderQuery({error: {code: 'timeout'}, retry});

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(retry).toHaveBeenCalledTimes(1);
});

it('offers a retry in an ErrorCard', () => {
  const retry = jest.fn();
  const query = {data: undefined, isLoading: false, error: {code: 'offline'}, retry};
  renderWithUi(
    <QueryView query={query} ErrorComponent={ErrorCard}>
      {() => null}
    </QueryView>,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(retry).toHaveBeenCalledTimes(1);
});
