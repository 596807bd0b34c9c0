// The photo library against the picker's replies and an in-memory file system.

import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_PHOTO_EDGE_PX } from '../../ports/photos';
import { photoLibrary } from '../photos';

const mockPaths = new Set<string>();

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => {
    if (uri.includes('corrupt'))
      throw new Error('Unable to load source image from path');
    mockPaths.add('/cache/resized.JPEG');
    return { path: '/cache/resized.JPEG', uri: 'file:///cache/resized.JPEG' };
  }),
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  function assertExists(path) {
    if (!mockPaths.has(path)) throw new Error(`ENOENT: ${path}`);
  }
  return {
    DocumentDirectoryPath: '/documents',
    exists: async path => mockPaths.has(path),
    mkdir: async path => mockPaths.add(path),
    async moveFile(sourcePath, destinationPath) {
      assertExists(destinationPath.replace(/\/[^/]+$/, ''));
      mockPaths.delete(sourcePath);
      mockPaths.add(destinationPath);
    },
    async readdir(directory) {
      assertExists(directory);
      return [...mockPaths]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.split('/').at(-1));
    },
    async unlink(path) {
      assertExists(path);
      mockPaths.delete(path);
    },
  };
});

function pickFromLibrary(...sourceNames) {
  launchImageLibrary.mockResolvedValue({
    assets: sourceNames.map(name => ({ uri: `file:///tmp/${name}` })),
  });
  return photoLibrary.pickPhotos(3);
}

beforeEach(() => mockPaths.clear());

test('stores a picked photo as a JPEG in the documents directory', async () => {
  const { fileNames } = await pickFromLibrary('queue.heic');

  expect(fileNames).toEqual([expect.stringMatching(/^[\w-]+\.jpg$/)]);
  expect(await photoLibrary.hasPhoto(fileNames[0])).toBe(true);
  expect(await photoLibrary.getUploadPart(fileNames[0])).toEqual({
    uri: `file:///documents/photos/${fileNames[0]}`,
    name: fileNames[0],
    type: 'image/jpeg',
  });
});

test('scales down only and drops the metadata', async () => {
  await pickFromLibrary('queue.heic');
  const [, width, height, format, , , , keepMeta, options] =
    ImageResizer.createResizedImage.mock.lastCall;

  expect({ width, height, format, keepMeta, ...options }).toEqual({
    width: MAX_PHOTO_EDGE_PX,
    height: MAX_PHOTO_EDGE_PX,
    format: 'JPEG',
    keepMeta: false,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('applies maxCount when the system ignores selectionLimit', async () => {
  await pickFromLibrary('1.jpg', '2.jpg', '3.jpg', '4.jpg');
  expect(await photoLibrary.listPhotos()).toHaveLength(3);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('maps the reply %j to %s', async (reply, status) => {
  launchImageLibrary.mockResolvedValue(reply);
  expect(await photoLibrary.pickPhotos(3)).toEqual({ status });
});

test('maps a missing camera to failed', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  expect(await photoLibrary.pickPhotos(1, 'camera')).toEqual({
    status: 'failed',
  });
});

test('stores a photo from the camera', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/camera.jpg' }],
  });
  const { fileNames } = await photoLibrary.pickPhotos(1, 'camera');
  expect(fileNames).toHaveLength(1);
});

test('stores nothing when one photo cannot be resized', async () => {
  expect(await pickFromLibrary('valid.jpg', 'corrupt.jpg')).toEqual({
    status: 'failed',
  });
  expect(await photoLibrary.listPhotos()).toEqual([]);
});

test('lists no photos before the directory exists', async () => {
  expect(await photoLibrary.listPhotos()).toEqual([]);
});

test('deletes idempotently', async () => {
  const { fileNames } = await pickFromLibrary('queue.jpg');
  await photoLibrary.deletePhoto(fileNames[0]);
  await photoLibrary.deletePhoto(fileNames[0]);
  expect(await photoLibrary.hasPhoto(fileNames[0])).toBe(false);
});
