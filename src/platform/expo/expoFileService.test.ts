import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoFileService } from './expoFileService';

// expo-file-system runs on the in-memory native module that it publishes for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const A4_LANDSCAPE = { width: 842, height: 595, margin: 28 };

function writeCacheFile(directoryName, name, content) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function stubPickedDocument(content, assetOverrides = {}) {
  const { uri } = writeCacheFile('DocumentPicker', 'copy', content);
  const asset = { uri, name: 'backup.json', ...assetOverrides };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'random.pdf', `PDF of ${html}`).uri,
    numberOfPages: 1,
  }));
});

afterEach(() => expoFileService.clearCachedFiles());

describe('writeTextFile', () => {
  test('writes the content', async () => {
    const { uri } = await expoFileService.writeTextFile('March.ics', 'ics', 'Nuit 🌙');

    expect(await new File(uri).text()).toBe('Nuit 🌙');
  });

  test('replaces an earlier file of the same name', async () => {
    await expoFileService.writeTextFile('March.ics', 'ics', 'a longer first version');

    const { uri } = await expoFileService.writeTextFile('March.ics', 'ics', 'second');

    expect(await new File(uri).text()).toBe('second');
  });

  test.each([
    ['My shifts.ics', 'My%20shifts.ics'],
    ['Ward #2?.ics', 'Ward%20%232%3F.ics'],
    ['100%20.ics', '100%2520.ics'],
    ['🌙.ics', '%F0%9F%8C%99.ics'],
    ['[A|B].ics', '%5BA%7CB%5D.ics'],
  ])('percent-encodes the name %s exactly once', async (name, expectedEncodedName) => {
    const { uri } = await expoFileService.writeTextFile(name, 'ics', '');

    expect(uri).toBe(`${Paths.cache.uri}exports/${expectedEncodedName}`);
  });

  test('rejects a name with a path separator', async () => {
    const result = expoFileService.writeTextFile('../planner.db', 'json', '');

    await expect(result).rejects.toThrow(RangeError);
  });
});

describe('writePdfFile', () => {
  test('passes the page size and the margins to the printer', async () => {
    await expoFileService.writePdfFile('March.pdf', '<p>March</p>', A4_LANDSCAPE);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>March</p>',
      width: 842,
      height: 595,
      margins: { top: 28, right: 28, bottom: 28, left: 28 },
      textZoom: 100,
    });
  });

  test('moves the printed file to the given name', async () => {
    const { uri } = await expoFileService.writePdfFile('Ward #2.pdf', 'March', A4_LANDSCAPE);

    expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
    expect(uri).toMatch(/\/Ward%20%232\.pdf$/);
  });

  test('replaces an earlier file of the same name', async () => {
    await expoFileService.writePdfFile('March.pdf', 'first', A4_LANDSCAPE);

    const { uri } = await expoFileService.writePdfFile('March.pdf', 'second', A4_LANDSCAPE);

    expect(await new File(uri).text()).toBe('PDF of second');
  });

  test('rejects when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('No space left'));

    const result = expoFileService.writePdfFile('March.pdf', '', A4_LANDSCAPE);

    await expect(result).rejects.toThrow('No space left');
  });
});

describe('shareFile', () => {
  test.each([
    ['pdf', 'application/pdf'],
    ['ics', 'text/calendar'],
    ['json', 'application/json'],
  ])('shares a %s file as %s', async (kind, mimeType) => {
    await expoFileService.shareFile({ uri: 'file:///March', name: 'March', kind });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///March', {
      mimeType,
      dialogTitle: 'March',
    });
  });

  test('rejects when the share sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing is in progress'));

    const result = expoFileService.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf', kind: 'pdf' });

    await expect(result).rejects.toThrow('Sharing is in progress');
  });
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expoFileService.shareText('Free on Saturday');

  expect(share).toHaveBeenCalledWith({ message: 'Free on Saturday' });
});

describe('pickFile', () => {
  test('offers files of every type', async () => {
    stubPickedDocument('{}');

    await expoFileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('returns the content of a file reported as application/octet-stream', async () => {
    stubPickedDocument('{"version":1}', { mimeType: 'application/octet-stream' });

    const file = await expoFileService.pickFile();

    expect(new TextDecoder().decode(await file.readBytes())).toBe('{"version":1}');
  });

  test('measures the file when the provider reports no size', async () => {
    stubPickedDocument('12345', { size: undefined });

    expect(await expoFileService.pickFile()).toMatchObject({ byteCount: 5 });
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileService.pickFile()).toBeNull();
  });
});

describe('clearCachedFiles', () => {
  test.each(['exports', 'Print', 'DocumentPicker'])('deletes the files in %s', async (name) => {
    const file = writeCacheFile(name, 'backup.json', '{}');

    await expoFileService.clearCachedFiles();

    expect(file.exists).toBe(false);
  });

  test('keeps the rest of the cache', async () => {
    const file = writeCacheFile('fonts', 'font.ttf', 'font');

    await expoFileService.clearCachedFiles();

    expect(file.exists).toBe(true);
  });
});
