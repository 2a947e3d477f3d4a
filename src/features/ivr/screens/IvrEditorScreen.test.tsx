import {screen} from '@testing-library/react-native';

import {buildIvrMenu, buildIvrNode, buildIvrTree, buildIvrVersion} from '@dev/builders/calls';
import {buildNestedIvrTree} from '@dev/builders/ivr';
import {buildQueue} from '@dev/builders/workspace';
import {applyChange, renderScreen} from '@dev/testing/app';
import type {IvrMenu} from '@domain';

import {IvrEditorScreen} from './IvrEditorScreen';

const OTHER_DRAFT = buildIvrTree(buildIvrNode({prompt: 'We have moved.'}));

/** The published version is always that of buildIvrMenu. */
async function renderEditor(overrides: Partial<IvrMenu> = {}) {
  const context = await renderScreen(IvrEditorScreen, {
    params: {menuId: 'main'},
    member: {role: 'admin'},
    documents: {
      queues: [buildQueue({memberIds: ['maya']})],
      ivrMenus: [buildIvrMenu(overrides)],
      ivrVersions: [buildIvrVersion()],
      ivrDailyCounts: {
        recent: {menuId: 'main', date: '2027-01-06', callCount: 4, optionCounts: {'root:1': 3}},
        older: {menuId: 'main', date: '2027-01-05', callCount: 100},
      },
    },
    commands: {saveIvrDraft: ({revision}) => ({revision: revision + 1})},
  });
  const pressButton = async (name: string | RegExp) =>
    context.user.press(await screen.findByRole('button', {name}));
  return {...context, pressButton};
}

it("shows an option's share of the last 7 days", async () => {
  await renderEditor();

  expect(
    await screen.findByRole('button', {name: /^Key 1, Support.*75% of callers/}),
  ).toBeOnTheScreen();
});

it('shows no share for an option that callers have not been offered', async () => {
  const draft = buildIvrTree(buildIvrNode({options: [{digit: '1', target: {type: 'voicemail'}}]}));
  await renderEditor({draft, revision: 2, publishedRevision: 1});
  await screen.findByRole('button', {name: /^No key pressed.*0% of callers/});

  expect(screen.queryByText('75%')).toBeNull();
});

it('saves an edit made offline when the connection returns', async () => {
  const {pressButton, setOnline, backend} = await renderEditor();
  await setOnline(false);
  await pressButton(/^Key 1/);
  await pressButton('Remove');
  expect(await screen.findByText('Your draft isn’t saved')).toBeOnTheScreen();

  await setOnline(true);

  expect(backend.getCommandInputs('saveIvrDraft')).toMatchObject([
    {revision: 1, draft: {nodes: [{options: []}]}},
  ]);
});

it("loads another admin's change only on request", async () => {
  const {pressButton, backend} = await renderEditor();
  await applyChange(() =>
    backend.updateDocument('ivrMenus', 'main', {draft: OTHER_DRAFT, revision: 2}),
  );
  expect(screen.queryByText('“We have moved.”')).toBeNull();

  await pressButton('Load theirs');

  expect(screen.getByText('“We have moved.”')).toBeOnTheScreen();
});

it("saves the shown tree over another admin's revision", async () => {
  const {pressButton, backend} = await renderEditor();
  await applyChange(() =>
    backend.updateDocument('ivrMenus', 'main', {draft: OTHER_DRAFT, revision: 2}),
  );

  await pressButton('Keep mine');

  expect(backend.getCommandInputs('saveIvrDraft')).toEqual([
    {menuId: 'main', revision: 2, draft: buildIvrTree()},
  ]);
});

it('goes back from a nested node to its parent', async () => {
  const {pressButton} = await renderEditor({draft: buildNestedIvrTree(3, 1)});
  await pressButton(/^Key 1, Menu 2/);

  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Menu 1'})).toBeOnTheScreen();
});

it('names the depth limit in place of a sixth level', async () => {
  const {pressButton, user} = await renderEditor({draft: buildNestedIvrTree(5, 1)});
  await pressButton(/^Key 1, Menu 2/);
  await pressButton(/^Key 1, Menu 4/);

  await pressButton('Add option');
  await user.press(await screen.findByRole('radio', {name: 'Menu'}));

  expect(screen.getByRole('radio', {name: /at most 5 levels deep/})).toBeDisabled();
});

it('keeps the typed message when the removal of a nested node is cancelled', async () => {
  const {pressButton, user} = await renderEditor({draft: buildNestedIvrTree(2, 1)});
  await pressButton(/^Key 1, Menu 1/);
  await pressButton(/Key 1 in Menu 0/);
  await user.press(await screen.findByRole('radio', {name: 'Message'}));
  await user.paste(screen.getByLabelText('What callers hear'), 'We have moved.');
  await pressButton('Done');

  await pressButton('Cancel');
  await screen.findByRole('button', {name: 'Done', busy: false});
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a typed prompt when its replacement is cancelled', async () => {
  const {pressButton, user} = await renderEditor();
  await pressButton(/^Callers hear/);
  await user.paste(await screen.findByLabelText('Callers hear'), 'Thanks for calling.');
  await pressButton('Write it from the options');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Callers hear')).toHaveDisplayValue('Thanks for calling.');
});

describe('the simulation', () => {
  it('shows the target of a digit', async () => {
    const {pressButton} = await renderEditor();
    await pressButton('Try it');

    await pressButton('1');

    expect(screen.root).toHaveTextContent(/The caller reachesSupport/);
  });

  it.each([
    ['9', '9 isn’t an option, so the menu repeats.'],
    ['Stay silent', 'No key was pressed, so the menu repeats.'],
  ])('explains the repeated prompt after "%s"', async (name, expectedText) => {
    const {pressButton} = await renderEditor();
    await pressButton('Try it');

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('restarts at the root node', async () => {
    const {pressButton} = await renderEditor();
    await pressButton('Try it');
    await pressButton('1');

    await pressButton('Start over');

    expect(screen.getByText('Press keys as a caller would')).toBeOnTheScreen();
  });
});
