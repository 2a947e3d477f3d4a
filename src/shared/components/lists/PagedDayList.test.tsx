import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {renderWithUi} from '@dev/testing/renderWithUi';
import {getDeviceTimezone} from '@shared/utils';

import {ListRow} from './ListRow';
import {PagedDayList} from './PagedDayList';

async function renderList(timezone: string) {
  const query = {data: [{id: 'Lena'}], isLoading: false, isLoadingMore: false, loadMore: noop};
  renderWithUi(
    <PagedDayList
      query={query}
      getTime={() => 0}
      timezone={timezone}
      renderItem={({id}) => <ListRow title={id} />}
    />,
  );
  await screen.findByText('Lena');
}

it('names a time zone that differs from the device’s', async () => {
  await renderList(getDeviceTimezone() === 'Pacific/Chatham' ? 'Europe/London' : 'Pacific/Chatham');

  expect(screen.getByText(/^Times are in (Chatham|London) time\.$/)).toBeOnTheScreen();
});

it('does not name the device’s own time zone', async () => {
  await renderList(getDeviceTimezone());

  expect(screen.queryByText(/^Times are in/)).toBeNull();
});
