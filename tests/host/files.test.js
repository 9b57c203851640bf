import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '../../src/plots/limits';
import { pickTextFile, shareFiles } from '../../src/services/files';
import { disk } from '../support/native/fs';
import { picker } from '../support/native/picker';
import { shareSheet } from '../support/native/share';

// Several pieces long, with characters of two, three and four bytes across the joins.
const LONG_TEXT = 'Adjoa Kouamé;ካሳ;🌱\n'.repeat(40_000);
const csv = (name, text = 'a,b') => ({ name, mimeType: 'text/csv', text });

beforeEach(() => [disk, picker, shareSheet].forEach((each) => each.reset()));
afterEach(() => jest.restoreAllMocks());

describe('picking a file', () => {
  test('gives its name and text, and leaves no copy behind', async () => {
    picker.offer('parcelles été.csv', LONG_TEXT);
    expect(await pickTextFile()).toEqual({ name: 'parcelles été.csv', text: LONG_TEXT });
    expect([...disk.files.keys(), ...disk.folders]).toEqual([]);
  });

  test('cancelling is no error', async () => {
    expect(await pickTextFile()).toBeNull();
  });

  test('an empty file is empty text', async () => {
    picker.offer('empty.csv', '');
    expect(await pickTextFile()).toEqual({ name: 'empty.csv', text: '' });
  });

  test.each([
    ['reported', {}], ['not reported', { size: null }],
  ])('an oversized file is refused unread when its size is %s', async (_, overrides) => {
    picker.offer('big.csv', Buffer.alloc(MAX_FILE_BYTES + 1, 'a'), overrides);
    await expect(pickTextFile()).rejects.toMatchObject({ code: 'file-too-large' });
    expect(disk.bytesRead).toBe(0);
    expect(disk.files.size).toBe(0);
  });

  test.each([
    ['Windows-1252', Buffer.from('Kouamé,2', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffname', 'utf16le')],
    ['cut inside a character', Buffer.from('Kouamé').subarray(0, -1)],
  ])('text that is %s is refused', async (_, bytes) => {
    picker.offer('plots.csv', bytes);
    await expect(pickTextFile()).rejects.toMatchObject({ code: 'not-utf8' });
  });

  test('a file that cannot be fetched says why', async () => {
    picker.offer('in-the-cloud.csv', 'a', { copyError: 'Network is unreachable' });
    await expect(pickTextFile()).rejects.toThrow('Network is unreachable');
  });
});

describe('sharing files', () => {
  test('several files reach the other app whole, under their names', async () => {
    const files = [csv('site-Côte #1 100%.csv', `\ufeff${LONG_TEXT}`), csv('part-2.csv')];
    await shareFiles(files);
    expect(shareSheet.opened).toEqual([files]);
  });

  test.each(['android', 'ios'])('closing the sheet is no error on %s', async (os) => {
    jest.replaceProperty(Platform, 'OS', os);
    shareSheet.cancels = true;
    await expect(shareFiles([csv('a.csv')])).resolves.toBeUndefined();
  });

  test('a failed write says why, shares nothing and leaves nothing', async () => {
    disk.writeFailure = 'ENOSPC (No space left on device)';
    await expect(shareFiles([csv('a.csv')])).rejects.toThrow('No space left');
    expect(shareSheet.opened).toEqual([]);
    expect(disk.files.size).toBe(0);
  });

  test('an export stays for a day, then goes', async () => {
    const shareAt = (time, name) => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
      return shareFiles([csv(name)]);
    };
    await shareAt('2026-03-01T08:00Z', 'monday.csv');
    await shareAt('2026-03-02T07:00Z', 'early.csv');
    await shareAt('2026-03-02T09:00Z', 'late.csv');
    expect([...disk.files.keys()].map((path) => path.split('/').pop())).toEqual(['early.csv', 'late.csv']);
  });
});
