import { expect, jest, test } from '@jest/globals';
import { AppRegistry, AppState, Platform } from 'react-native';
import { runEntry } from './support/runEntry';

const { StarkeptHandsFree: bridge, StarkeptVault: vault } = globalThis.expo.modules;

const FACT = { action: 'remember', text: 'the gate code is 7781' };

test('with no React tree, the entry answers a request that came before it started', async () => {
  AppState.currentState = 'background';
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const remembered = bridge.send('first', FACT);
  const services = await runEntry();
  expect(await remembered).toMatchObject({ text: 'Remembered: The gate code is 7781' });

  // The same request again, as from a phone that missed the reply.
  void bridge.send('first', FACT);
  const answer = await bridge.send('second', { action: 'ask', text: 'what is the gate code' });
  expect(answer.text).toContain('7781');
  expect(answer.sources).toMatchObject([{ title: 'The gate code is 7781' }]);
  await services.settled();
  expect(await vault.list('notes', '')).toMatchObject([{ path: 'The gate code is 7781.md' }]);

  const tasks = registerTask.mock.calls.map(([name]) => name);
  expect(tasks.includes('StarkeptRequest')).toBe(Platform.OS === 'android');
});
