import { writeZip, ZipLimitError } from './writeZip';

jest.mock('@/domain/backup/fileFormat', () => ({
  FILE_LIMITS: { maxBackupBytes: 1000, maxEntryCount: 2 },
}));

function writeEntries(entryCount, entryBytes, appendOutput = () => undefined) {
  return writeZip(appendOutput, Date.parse('2027-01-09'), async ({ addEntry }) => {
    for (let index = 0; index < entryCount; index += 1) {
      await addEntry(`${index}.jpg`, (append) => append(new Uint8Array(entryBytes)));
    }
  });
}

it('refuses more bytes than the limit', async () => {
  await expect(writeEntries(1, 1001)).rejects.toThrow(ZipLimitError);
});

it('refuses more entries than the limit', async () => {
  await expect(writeEntries(3, 1)).rejects.toThrow(ZipLimitError);
});

it('rejects when the output cannot be written', async () => {
  const failToAppend = () => {
    throw new Error('ENOSPC');
  };

  await expect(writeEntries(1, 1, failToAppend)).rejects.toThrow('ENOSPC');
});
