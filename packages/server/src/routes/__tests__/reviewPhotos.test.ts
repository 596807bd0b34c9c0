import { randomUUID } from 'node:crypto';
import http from 'node:http';

import sharp from 'sharp';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import {
  createImage,
  createTestReview,
  flagAsNewUsers,
  getReviewPage,
  listStoredPhotoFiles,
  postDecision,
  postReview,
  takeCrossingId,
} from '../../../../../test/support/communityFixtures';
import { startTestServer } from '../../../../../test/support/testServer';

const NOW = '2027-07-16T12:00:00Z';

const server = await startTestServer({
  now: NOW,
  settings: { LOG_LEVEL: 'silent' },
});
afterAll(server.stop);
afterEach(() => {
  vi.restoreAllMocks();
  server.clock.holdAt(NOW);
});

const { api } = await server.signIn();
const jpeg = await createImage().jpeg().toBuffer();

async function downloadPhoto(url) {
  const response = await server.guest
    .get(url)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  return response.body;
}

async function uploadAndDownload(bytes) {
  const { photoUrls } = await createTestReview(api, { photos: [bytes] });
  return downloadPhoto(photoUrls[0]);
}

describe('processing', () => {
  test('a photo sent with GPS data is served without any metadata', async () => {
    const original = await createImage()
      .withExif({
        IFD0: { Artist: 'Milica' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 10/1 30/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Milica</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    expect(original.includes('Milica')).toBe(true);

    const review = await createTestReview(api, { photos: [original] });
    for (const url of [review.photoUrls[0], review.thumbnailUrls[0]]) {
      const served = await downloadPhoto(url);
      const { exif, xmp, icc, iptc } = await sharp(served).metadata();
      expect({ exif, xmp, icc, iptc }).toEqual({});
      expect(served.includes('Milica')).toBe(false);
    }
  });

  test('the EXIF orientation is applied to the pixels', async () => {
    const rotated = createImage({ width: 64, height: 48 }).withMetadata({
      orientation: 6,
    });
    const served = await uploadAndDownload(await rotated.jpeg().toBuffer());
    expect(await sharp(served).metadata()).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  test('a large photo is reduced to 1600 px', async () => {
    const large = createImage({ width: 3200, height: 800 });
    const served = await uploadAndDownload(await large.jpeg().toBuffer());
    expect(await sharp(served).metadata()).toMatchObject({
      width: 1600,
      height: 400,
    });
  });

  test.each(['png', 'webp'])(
    'a %s labelled as a JPEG is converted',
    async format => {
      const served = await uploadAndDownload(
        await createImage().toFormat(format).toBuffer()
      );
      expect((await sharp(served).metadata()).format).toBe('jpeg');
    }
  );
});

describe('refusals', () => {
  // The frame header holds the height and width, 5 bytes after its marker.
  const oversizedJpeg = Buffer.from(jpeg);
  const frameOffset = oversizedJpeg.indexOf('ffc0', 0, 'hex');
  oversizedJpeg.writeUInt16BE(30_000, frameOffset + 5);
  oversizedJpeg.writeUInt16BE(30_000, frameOffset + 7);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  test.each([
    ['a text file', 422, [Buffer.from('not a picture')]],
    ['an empty file', 422, [Buffer.alloc(0)]],
    ['an SVG', 422, [Buffer.from(svg)]],
    ['a truncated JPEG', 422, [jpeg.subarray(0, jpeg.length - 20)]],
    ['a fourth photo', 422, [jpeg, jpeg, jpeg]],
    ['a file over 10 MB', 413, [Buffer.alloc(10_000_001)]],
    ['an image over 52 megapixels', 413, [oversizedJpeg]],
  ])('%s gets %i and leaves nothing behind', async (_name, status, files) => {
    const filesBefore = await listStoredPhotoFiles(server);
    const crossingId = takeCrossingId();
    const { body } = await postReview(api, {
      crossingId,
      photos: [jpeg, ...files],
    }).expect(status);

    expect(body.error.fields).toHaveProperty('photos');
    expect(await listStoredPhotoFiles(server)).toEqual(filesBefore);
    expect((await getReviewPage(api, crossingId)).reviews).toEqual([]);
  });
});

describe('storage', () => {
  test('parallel resends store one review and one copy of its photo', async () => {
    const filesBefore = await listStoredPhotoFiles(server);
    const fields = {
      id: randomUUID(),
      crossingId: takeCrossingId(),
      photos: [jpeg],
    };
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postReview(api, fields))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 201,
    ]);
    expect(await listStoredPhotoFiles(server)).toHaveLength(
      filesBefore.length + 2
    );
  });

  test("the photo store's own 4xx is a server error", async () => {
    vi.spyOn(server.context.photoStore, 'writePhoto').mockRejectedValueOnce(
      Object.assign(new Error('Slow down'), { status: 429 })
    );
    await postReview(api, {
      crossingId: takeCrossingId(),
      photos: [jpeg],
    }).expect(500);
  });

  test('a failed write deletes the files written before it', async () => {
    const filesBefore = await listStoredPhotoFiles(server);
    const { writePhoto } = server.context.photoStore;
    vi.spyOn(server.context.photoStore, 'writePhoto')
      .mockImplementationOnce(writePhoto)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await postReview(api, {
      crossingId: takeCrossingId(),
      photos: [jpeg],
    }).expect(500);
    expect(await listStoredPhotoFiles(server)).toEqual(filesBefore);
  });

  test('deleting a review deletes its files', async () => {
    const filesBefore = await listStoredPhotoFiles(server);
    const { id } = await createTestReview(api, { photos: [jpeg, jpeg, jpeg] });
    await api.delete(`/v1/reviews/${id}`).expect(204);
    expect(await listStoredPhotoFiles(server)).toEqual(filesBefore);
  });

  test('the sweep deletes the files that a failed deletion left', async () => {
    const filesBefore = await listStoredPhotoFiles(server);
    const { id } = await createTestReview(api, { photos: [jpeg] });
    vi.spyOn(server.context.photoStore, 'deletePhoto').mockRejectedValueOnce(
      new Error('EIO')
    );
    await api.delete(`/v1/reviews/${id}`).expect(204);
    expect(await listStoredPhotoFiles(server)).not.toEqual(filesBefore);

    server.clock.holdAt('2027-07-16T13:01:00Z');
    await server.runJob('sweepOrphanedPhotos');
    expect(await listStoredPhotoFiles(server)).toEqual(filesBefore);
  });
});

describe('access', () => {
  async function createFlaggedPhoto() {
    const { id, crossingId, photoUrls } = await createTestReview(api, {
      photos: [jpeg],
    });
    await flagAsNewUsers(server, `/v1/reviews/${id}`);
    const { reviews } = await getReviewPage(api, crossingId);
    return { id, publicUrl: photoUrls[0], signedUrl: reviews[0].photoUrls[0] };
  }

  test("a flagged review's photo is served only at its author's signed URL", async () => {
    const { publicUrl, signedUrl } = await createFlaggedPhoto();
    await server.guest.get(publicUrl).expect(404);
    await server.guest
      .get(`${publicUrl}&signature=${'A'.repeat(43)}`)
      .expect(404);
    await server.guest.get(signedUrl).expect(200);
  });

  test("a hidden review's photo is not served at any URL", async () => {
    const { id, publicUrl, signedUrl } = await createFlaggedPhoto();
    const moderator = await server.signIn({ role: 'moderator' });
    await postDecision(moderator.api, 'review', id, 'hide').expect(204);
    await server.guest.get(publicUrl).expect(404);
    await server.guest.get(signedUrl).expect(404);
  });

  test("a photo is not served under another review's id", async () => {
    const { id, publicUrl } = await createFlaggedPhoto();
    const visibleReview = await createTestReview(api);
    await server.guest.get(publicUrl.replace(id, visibleReview.id)).expect(404);
  });
});

test("one user's 26th unfinished upload gets 429", async () => {
  const { token } = await server.signIn();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const uploads = Array.from({ length: 26 }, () =>
    http.request(`${server.url}/v1/reviews`, { method: 'POST', headers })
  );
  onTestFinished(() => uploads.forEach(upload => upload.destroy()));

  const firstResponse = await new Promise((resolve, reject) => {
    for (const upload of uploads)
      upload.on('response', resolve).on('error', reject).flushHeaders();
  });
  expect(firstResponse.statusCode).toBe(429);
});
