import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

function createPickedCopy() {
  const cachedCopy = new File(Paths.cache, 'copy.csv');
  cachedCopy.write(BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'march.csv', uri: cachedCopy.uri }],
  });
  return cachedCopy;
}

async function shareCsvFile(name) {
  await files.shareFile({ name, mimeType: 'text/csv', bytes: BYTES });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('gives the original name and the size before the content is read', async () => {
    createPickedCopy();

    expect(await files.pickFile()).toMatchObject({ name: 'march.csv', byteCount: 3 });
  });

  it('reads the content', async () => {
    createPickedCopy();
    const pickedFile = await files.pickFile();

    expect(await pickedFile.readBytes()).toEqual(BYTES);
  });

  it('deletes the cached copy once it is read', async () => {
    const cachedCopy = createPickedCopy();
    const pickedFile = await files.pickFile();

    await pickedFile.readBytes();

    expect(cachedCopy.exists).toBe(false);
  });
});

describe('shareFile', () => {
  it('shares a file with the given name and content', async () => {
    const sharedFile = await shareCsvFile('water.csv');

    expect(sharedFile.name).toBe('water.csv');
    expect(await sharedFile.bytes()).toEqual(BYTES);
  });

  it('deletes the previous export', async () => {
    const previousFile = await shareCsvFile('water.csv');

    await shareCsvFile('mood.csv');

    expect(previousFile.exists).toBe(false);
  });
});
