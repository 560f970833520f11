import { format } from 'node:util';

let consoleMessages = [];

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  // West of UTC, so that code which confuses local and UTC dates fails.
  setTimeZone('America/Sao_Paulo');

  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
