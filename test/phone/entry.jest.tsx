import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { runEntry } from './support/runEntry';

configure({ asyncUtilTimeout: 30_000 });

test('the entry mounts, shows a note from the vault module, and takes links', async () => {
  const note = new TextEncoder().encode('# Gate code\nIt is 7781');
  await globalThis.expo.modules.StarkeptVault.write('notes', 'Gate code.md', note);
  await AsyncStorage.setItem('isOnboarded', 'true');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const services = await runEntry();
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'main');
  const Root = getRoot();
  render(<Root />);

  for (const name of ['Ask', 'Calendar', 'Spending', 'Settings', 'Notes']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await screen.findByRole('heading', { name });
  }
  expect(await screen.findByText('Gate code')).toBeOnTheScreen();

  const openLink = (url) => act(async () => listen.mock.calls.forEach(([, open]) => open({ url })));
  const text = 'what is a%20b & c+d?';
  for (const path of ['ask', 'note/new']) {
    await openLink(`starkept://${path}?text=${encodeURIComponent(`${path} ${text}`)}`);
    expect(await screen.findByDisplayValue(`${path} ${text}`)).toBeOnTheScreen();
  }
  await openLink('starkept://listen');
  expect(await screen.findByRole('heading', { name: 'Listen' })).toBeOnTheScreen();

  await act(services.settled);
  expect(await services.notes.count()).toBe(1);
  expect(services.listen.state.getState().phase).toBe('idle');

  expect(openDatabaseAsync.mock.calls).toEqual([
    [
      'index.db',
      { finalizeUnusedStatementsBeforeClosing: false },
      'file:///Application%20Support/index/',
    ],
  ]);
});
