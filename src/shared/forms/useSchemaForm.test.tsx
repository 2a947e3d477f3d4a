import {act, fireEvent, screen} from '@testing-library/react-native';
import {z} from 'zod';

import {renderWithUi} from '@dev/testing/renderWithUi';
import {nameSchema} from '@domain';

import {FormTagInput, FormTextField, useSchemaForm} from '.';
import {Button, ErrorBanner, Text} from '../components';

const schema = z
  .object({name: nameSchema, skills: z.array(z.string().max(8))})
  .refine(({name}) => name !== 'Reserved', 'conflict');

function QueueForm({onSubmit}: {onSubmit: (values: unknown) => unknown}) {
  const form = useSchemaForm({
    schema,
    defaultValues: {name: 'Sales', skills: ['German']},
    onSubmit,
  });
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormTagInput control={form.control} name="skills" label="Skills" />
      <ErrorBanner error={form.submitError} />
      {form.hasUnsavedChanges && <Text>Unsaved</Text>}
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

function renderForm(onSubmit = jest.fn()) {
  renderWithUi(<QueueForm onSubmit={onSubmit} />);
  return onSubmit;
}

async function submitText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent.press(screen.getByRole('button', {name: 'Save'})));
}

it('submits the parsed values', async () => {
  const onSubmit = renderForm();

  await submitText('Name', ' Support ');

  expect(onSubmit).toHaveBeenCalledWith({name: 'Support', skills: ['German']});
});

it('shows a field error instead of submitting', async () => {
  const onSubmit = renderForm();

  await submitText('Name', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('shows an issue without a path as the submit error', async () => {
  const onSubmit = renderForm();

  await submitText('Name', 'Reserved');

  expect(screen.getByRole('alert')).toHaveTextContent(/details aren’t valid/);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits once on a double tap', async () => {
  const onSubmit = renderForm();
  const button = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('keeps the input unsaved and shows the cause when saving fails', async () => {
  renderForm(jest.fn().mockRejectedValue({code: 'conflict'}));

  await submitText('Name', 'Support');

  expect(screen.getByRole('alert')).toHaveTextContent(/Someone else just changed this/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Support');
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();
});

it('has no unsaved changes after saving', async () => {
  renderForm();

  await submitText('Name', 'Support');

  expect(screen.queryByText('Unsaved')).toBeNull();
});

it('submits a tag that was typed but not added', async () => {
  const onSubmit = renderForm();

  await submitText('Skills', 'French');

  expect(onSubmit).toHaveBeenCalledWith({name: 'Sales', skills: ['German', 'French']});
});

it('splits pasted tags and drops duplicates', async () => {
  const onSubmit = renderForm();

  await submitText('Skills', 'german, French,, ');

  expect(onSubmit).toHaveBeenCalledWith({name: 'Sales', skills: ['German', 'French']});
});

it("shows an array item's error on the array's field", async () => {
  renderForm();

  await submitText('Skills', 'Portuguese');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 8 characters.');
});
