import {
  fireEventAsync, render, screen, waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { appState } from './native/system';
import { disk as storage } from './native/asyncStorage';
import { disk as fileSystem } from './native/fs';
import { gps } from './native/geolocation';
import { network } from './native/netinfo';
import { foregroundService } from './native/notifee';
import { picker } from './native/picker';
import { shareSheet } from './native/share';

/** Puts the phone back to a fresh install; call it before each test. */
export const resetPhone = () => [
  storage, fileSystem, network, picker, shareSheet, gps, foregroundService, appState,
].forEach((part) => part.reset());

/** Waits for an enabled control with this label, then presses it. */
export const press = async (name, role = 'button', event = undefined) => {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false, busy: false }), event);
};

let fingerTime = 0;

/** Taps twice in one place. `second` is the button that lies under the finger by then. */
export const doubleTap = async (first, second = first) => {
  for (const [name, afterMs] of [[first, 5000], [second, 150]]) {
    fingerTime += afterMs;
    await press(name, 'button', { nativeEvent: { pageX: 180, pageY: 600, timestamp: fingerTime } });
  }
};

export const type = async (label, text) => {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
};

/** Picks the option of a SelectField that has this label or value. */
export const choose = async (label, wanted) => {
  let node = await screen.findByRole('combobox', { name: label });
  while (!node.props.items) node = node.parent;
  const { value } = node.props.items.find((item) => item.label === wanted || item.value === wanted);
  await fireEventAsync(node, 'valueChange', value);
};

export const figure = (name) => screen.findByRole('checkbox', { name });

/** Starts the app on whatever is stored, as after a kill. */
export const launchApp = () => render(<App />);

/** A first launch, continued offline to Sites. */
export const startOffline = async () => {
  const app = launchApp();
  await press('Continue offline');
  // A new screen is there a moment before it fades in.
  await waitFor(() => expect(screen.getByText('No sites yet')).toBeVisible());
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

/** From a first launch to the empty farm list of a new site. */
export const startInSite = async (name = 'North Ridge') => {
  const app = await startOffline();
  await createSite(name);
  await openSite(name);
  return app;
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

/** The files on the share sheet, once it has opened. */
export const waitForShare = async () => {
  await waitFor(() => expect(shareSheet.opened).not.toEqual([]));
  return shareSheet.opened.at(-1);
};

/** From a farm list, exports in a format that gives one file. */
export const exportedFiles = async (format) => {
  await press('Export');
  await press(format, 'checkbox');
  await press('Share file');
  return waitForShare();
};
