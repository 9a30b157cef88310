import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createFileExchange } from './fileExchange';

const mockTextByUri = new Map();

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockTextByUri.get(this.uri).length;
    }
    create() {
      if (this.exists) throw new Error(`uri=${this.uri} already exists`);
    }
    write(text) {
      mockTextByUri.set(this.uri, text);
    }
    async text() {
      return mockTextByUri.get(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
      this.listUris().forEach((uri) => mockTextByUri.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const CSV_FILE = { name: 'a.csv', mimeType: 'text/csv', text: 'first' };
const fileExchange = createFileExchange();

function mockPickedFile(text) {
  mockTextByUri.set('cache/picked.json', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/picked.json' }] });
}

afterEach(() => {
  jest.restoreAllMocks();
  mockTextByUri.clear();
});

describe('createFileExchange', () => {
  it('shares a file from the cache, replacing the previous one of the same name', async () => {
    await fileExchange.shareFile(CSV_FILE);
    await fileExchange.shareFile({ ...CSV_FILE, text: 'second' });

    expect([...mockTextByUri]).toEqual([['cache/shared/a.csv', 'second']]);
    expect(shareAsync).toHaveBeenLastCalledWith('cache/shared/a.csv', { mimeType: 'text/csv' });
  });

  it('deletes the shared file on request', async () => {
    await fileExchange.shareFile(CSV_FILE);

    await fileExchange.deleteSharedFiles();

    expect(mockTextByUri.size).toBe(0);
  });

  it('shares text as a message', async () => {
    await fileExchange.shareText('B pays A 15');

    expect(Share.share).toHaveBeenCalledWith({ message: 'B pays A 15' });
  });

  it('reads a file of exactly maxByteCount, and deletes its cached copy', async () => {
    mockPickedFile('12345');

    expect(await fileExchange.pickTextFile(5)).toEqual({ status: 'picked', text: '12345' });
    expect(mockTextByUri.size).toBe(0);
  });

  it('does not read a file over maxByteCount', async () => {
    mockPickedFile('123456');
    const readText = jest.spyOn(File.prototype, 'text');

    expect(await fileExchange.pickTextFile(5)).toEqual({ status: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be decoded as unreadable', async () => {
    mockPickedFile('12345');
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('unknown text encoding'));

    expect(await fileExchange.pickTextFile(5)).toEqual({ status: 'unreadable' });
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pickTextFile(5)).toEqual({ status: 'cancelled' });
  });
});
