// The file exporter against the replies of the share sheet.

import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { fileExporter } from '../fileExport';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'wayover.json',
  mimeType: 'application/json',
  content: '{"name":"Röszke"}',
};

beforeEach(() => jest.resetAllMocks());

test('shares the file from the cache directory', async () => {
  Share.open.mockResolvedValue({
    success: true,
    message: 'com.apple.UIKit.activity.Mail',
  });

  expect(await fileExporter.shareFile(FILE)).toBe('shared');
  expect(writeFile).toHaveBeenCalledWith(
    '/cache/exports/wayover.json',
    FILE.content,
    'utf8'
  );
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/exports/wayover.json',
    type: 'application/json',
  });
});

test('reports a closed sheet as cancelled', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
  expect(await fileExporter.shareFile(FILE)).toBe('cancelled');
});

test('rejects without opening the sheet when the disk is full', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileExporter.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test.each([
  [true, [['/cache/exports']]],
  [false, []],
])(
  'deletes the export directory if it exists: %s',
  async (isPresent, expectedCalls) => {
    exists.mockResolvedValue(isPresent);
    await fileExporter.deleteFiles();
    expect(unlink.mock.calls).toEqual(expectedCalls);
  }
);
