import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { disk as storage } from './native/asyncStorage';
import { disk as fileSystem } from './native/fs';
import { network } from './native/netinfo';
import { picker } from './native/picker';
import { shareSheet } from './native/share';

/** Puts the phone back to a fresh install; call it before each test. */
export const resetPhone = () => [storage, fileSystem, network, picker, shareSheet]
  .forEach((part) => part.reset());

/** Waits for an enabled control with this label, then presses it. */
export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
};

export const type = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};

/** Picks a value in a SelectField. */
export const choose = async (label, value) => {
  let node = await screen.findByRole('combobox', { name: label });
  while (!node.props.items) node = node.parent;
  fireEvent(node, 'valueChange', value);
};

/** Starts the app on whatever is stored, as after a kill. */
export const launchApp = () => render(<App />);

/** A first launch, continued offline to Sites. */
export const startOffline = async () => {
  const app = launchApp();
  await press('Continue offline');
  await screen.findByText('No sites yet');
  return app;
};

/** From Sites, creates a site and returns to Sites. `fields` maps labels to text. */
export const createSite = async (name, fields = {}) => {
  await press('Create site');
  for (const [label, text] of Object.entries({ 'Site name': name, ...fields })) await type(label, text);
  await press('Save site');
  await screen.findByRole('button', { name: new RegExp(`^${name},`) });
};

export const openSite = async (name) => {
  await press(new RegExp(`^${name},`));
  await screen.findByRole('button', { name: 'Add farm' });
};

/** From a farm list, picks a file and waits for whatever follows. */
export const pickFile = async (name, text) => {
  await press('Import');
  picker.offer(name, text);
  await press('Choose file');
};

/** From a farm list, imports a file that needs no choices and returns to the list. */
export const importFile = async (name, text) => {
  await pickFile(name, text);
  await press(/^Import \d+ farms?$/);
  await press('Show farms');
};
