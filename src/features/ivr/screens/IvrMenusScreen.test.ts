import {screen} from '@testing-library/react-native';

import {buildIvrMenu} from '@dev/builders/calls';
import {renderScreen} from '@dev/testing/app';

import {IvrMenusScreen} from './IvrMenusScreen';

it('lists the menus without reading the queues', async () => {
  await renderScreen(IvrMenusScreen, {
    member: {role: 'admin'},
    documents: {ivrMenus: [buildIvrMenu({name: 'Holiday menu'})]},
    prepare: ({backend}) => backend.failReads('queues', 'timeout'),
  });

  expect(screen.getByRole('button', {name: /^Holiday menu/})).toBeOnTheScreen();
});
