import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileTooLargeError } from '../files';
import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: { list: jest.fn() } } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let file;

beforeEach(() => {
  file = {
    uri: 'file:///cache/file',
    size: 100,
    write: jest.fn(),
    text: jest.fn().mockResolvedValue('{}'),
    delete: jest.fn(),
  };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
});

it('writes a file to the cache and shares it with its types', async () => {
  await deviceFiles.shareFile({ name: 'netlane-backup.json', content: '{}', type: 'json' });

  expect(File).toHaveBeenLastCalledWith(Paths.cache, 'netlane-backup.json');
  expect(file.write).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it.each([
  ['netlane-backup-2027-01-23.json', 1],
  ['netlane-2027-01-01-2027-01-31.csv', 1],
  ['font.ttf', 0],
])('deletes the cached file %s %i times', async (name, expectedCallCount) => {
  Paths.cache.list.mockReturnValue([{ ...file, name }]);

  await deviceFiles.deleteSharedFiles();

  expect(file.delete).toHaveBeenCalledTimes(expectedCallCount);
});

describe('pickTextFile', () => {
  it('accepts any MIME type', async () => {
    await deviceFiles.pickTextFile(100);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns the text', async () => {
    expect(await deviceFiles.pickTextFile(100)).toBe('{}');
  });

  it('deletes the cached copy', async () => {
    await deviceFiles.pickTextFile(100);

    expect(file.delete).toHaveBeenCalledTimes(1);
  });

  it('rejects a larger file without reading it', async () => {
    await expect(deviceFiles.pickTextFile(99)).rejects.toThrow(FileTooLargeError);
    expect(file.text).not.toHaveBeenCalled();
  });

  it('returns null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickTextFile(100)).toBeNull();
  });
});
