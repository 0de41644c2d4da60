import { jest } from '@jest/globals';
import 'expo-router/testing-library';

// The router's testing library brings Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

/** Runs index.tsx as a phone would, and gives the services that it made. */
export function runEntry() {
  const create = jest.spyOn(require('@/services/createServices'), 'createServices');
  require('../../../index');
  return create.mock.results[0].value;
}
