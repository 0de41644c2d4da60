import { afterEach, expect, jest } from '@jest/globals';

// Background work only logs its failure, so a broken adapter would otherwise pass unnoticed.
const logs = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockReturnValue());

afterEach(() => {
  const logged = logs.flatMap(({ mock }) => mock.calls.flat());
  expect(logged.filter((each) => each instanceof Error)).toEqual([]);
});
