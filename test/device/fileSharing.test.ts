import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phoneFileSharing } from '@/services/device/fileSharing';

// jest-expo backs expo-file-system with that package's own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function shareText(text) {
  return phoneFileSharing.shareTextFile({ fileName: 'bills.csv', mimeType: 'text/csv', text });
}

async function readSharedBytes() {
  return Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes());
}

it('opens the share sheet with the file and its MIME type', async () => {
  await shareText('a');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/cache\/bills\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('writes UTF-8 and keeps the byte-order mark', async () => {
  await shareText('\uFEFF账');

  expect((await readSharedBytes()).toString('hex')).toBe('efbbbfe8b4a6');
});

it('replaces an earlier file of the same name', async () => {
  await shareText('first export');

  await shareText('second');

  expect(String(await readSharedBytes())).toBe('second');
});

it('rejects if the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(shareText('a')).rejects.toThrow('Failed to share the file');
});

it('shares the printed PDF under the given name', async () => {
  const printedFile = new File(Paths.cache, 'random.pdf');
  printedFile.create();
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await phoneFileSharing.sharePdf({ fileName: 'statement.pdf', html: '<p>Statement</p>' });

  expect(shareAsync.mock.lastCall[0]).toMatch(/statement\.pdf$/);
  expect(String(await readSharedBytes())).toBe('%PDF');
});
