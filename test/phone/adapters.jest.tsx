import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, Text } from 'react-native';
import { createBaseDevice } from '@/native/baseDevice';
import { database } from '@/native/database';
import { createDatePicker } from '@/native/datePicker';
import { files } from '@/native/files';
import { watchLifecycle } from '@/native/lifecycle';
import { permissions } from '@/native/permissions';
import { vaults } from '@/native/vaults';
import { StorageError } from '@/types/storage';
import { native } from '../../modules/vault/src/native';

test.each([
  ['ERR_UNREACHABLE', 'unreachable'],
  ['ERR_FULL', 'full'],
  ['ERR_NOT_DOWNLOADED', 'notDownloaded'],
])('%s becomes the storage fault “%s”', async (code, fault) => {
  native.read.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  await expect(vaults.open(null).read('Plan.md')).rejects.toEqual(new StorageError(fault));
});

test.each(['../index/index.db', 'a/../../b', '/etc/hosts'])('%s is refused', async (path) => {
  await expect(vaults.open(null).read(path)).rejects.toThrow('Illegal path');
  await expect(files.remove(path)).rejects.toThrow('Illegal path');
  await expect(files.append(path, new Uint8Array())).rejects.toThrow('Illegal path');
});

test('a file’s name stays its name in an address', () => {
  expect(files.uriOf('media/a/50% #[1]?.png')).toBe(
    'file:///Application%20Support/files/media/a/50%25%20%23%5B1%5D%3F.png',
  );
});

test('destroying the index lets a query end, and leaves no file', async () => {
  await native.write('index', 'index.db-wal', new Uint8Array());
  const sql = await database.open();
  const running = sql.query('SELECT ? AS one', [1]);
  await database.destroy();
  expect(await running).toEqual([{ one: 1 }]);
  expect(await native.list('index', '')).toEqual([]);
  await expect(sql.query('SELECT 1')).rejects.toThrow('closed');
});

test('a statement never runs in the middle of another', async () => {
  const sql = await database.open();
  await sql.runScript('CREATE TABLE numbers (n)');
  const [, counted] = await Promise.all([
    sql.runEach('INSERT INTO numbers VALUES (?)', [[1], [2], [3]]),
    sql.query('SELECT count(*) AS count FROM numbers'),
  ]);
  expect(counted).toEqual([{ count: 3 }]);
  await database.destroy();
});

test.each([
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
])('notifications reported as %j are %s', async (answer, state) => {
  jest.requireMock('expo-notifications').getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await permissions.check('notifications')).toBe(state);
});

test.each([
  ['en-GB-u-fw-mon-mu-celsius', 'en-GB'],
  ['zh-Hant-TW', 'zh-Hant-TW'],
])('the locale %s is the language %s', (languageTag, language) => {
  const library = jest.requireMock('expo-localization');
  jest.spyOn(library, 'getLocales').mockReturnValueOnce([{ languageTag }]);
  expect(createBaseDevice().locale().language).toBe(language);
});

test('Face ID or Siri over the app is not leaving it', () => {
  const lifecycle = watchLifecycle();
  const [, change] = AppState.addEventListener.mock.lastCall;
  const seen = ['inactive', 'background', 'inactive', 'active'].map((state) => {
    change(state);
    return lifecycle.getState().inFront;
  });
  expect(seen).toEqual([true, false, false, true]);
});

test('the date picker reports what was picked', () => {
  const DatePicker = createDatePicker({ Button: Text, accent: 'violet', gap: 0 });
  const onChange = jest.fn();
  const picked = new Date(2027, 2, 10, 17, 30);
  render(<DatePicker label="When" value={new Date(2027, 2, 10, 9)} onChange={onChange} />);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('When'), 'valueChange', {}, picked);
  } else {
    fireEvent.press(screen.getByLabelText('When, time: 09:00'));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked);
  }
  expect(onChange.mock.calls).toEqual([[picked]]);
});
