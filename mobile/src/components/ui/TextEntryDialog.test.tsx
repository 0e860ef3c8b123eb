import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { launchStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { TextEntryDialog } from './TextEntryDialog';

async function typeIntoDialog(text: string) {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  const onClose = jest.fn();
  await renderWithApp(
    await launchStore(),
    <TextEntryDialog
      title='Rename'
      fieldLabel='Name'
      submitLabel='Save'
      maxLength={5}
      onSubmit={onSubmit}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  return { onSubmit, onClose };
}

function tapButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('submits the text without surrounding spaces', async () => {
  const { onSubmit } = await typeIntoDialog('  Pond ');

  await tapButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('Pond');
});

it.each(['   ', 'Too long'])('cannot submit %j', async (text) => {
  await typeIntoDialog(text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the text when saving fails', async () => {
  const { onSubmit } = await typeIntoDialog('Pond');
  onSubmit.mockRejectedValue(new Error('Disk full'));

  await tapButton('Save');

  await screen.findByText('Couldn’t save that. Please try again.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pond');
});

it('asks before dropping typed text', async () => {
  const { onClose } = await typeIntoDialog('Pond');

  await tapButton('Cancel');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
