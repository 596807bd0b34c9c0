import '../../../../i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../../../components';
import { useReviewDraft } from '../../../../hooks/community/useReviewDraft';
import { deleteAbandonedPhotos } from '../../../../services/abandonedPhotos';
import { reviewQueueKind } from '../../../../services/reviews';
import { ReviewFields } from '../ReviewFields';

let mockServices;
jest.mock('../../../../context/ServicesContext', () => ({
  useServices: () => mockServices,
  usePorts: () => mockServices.ports,
}));

let photos;
let queue;
beforeEach(() => {
  photos = {
    pickPhotos: jest.fn(async () => ({
      status: 'picked',
      fileNames: ['a.jpg'],
    })),
    getPhotoUri: fileName => `file:///${fileName}`,
    deletePhoto: jest.fn(async () => undefined),
  };
  queue = { enqueue: jest.fn() };
  mockServices = {
    queue,
    ports: { photos, ids: { createUuid: () => 'review-id' } },
    stores: { getStore: () => ({ getValue: () => true }) },
  };
});

function TestForm() {
  const draft = useReviewDraft('hu-rs-roszke');
  const sendDraft = async () =>
    (await draft.validateDraft()) && draft.enqueueReview();
  return (
    <>
      <ReviewFields draft={draft} />
      <Button label="Send" onPress={sendDraft} />
    </>
  );
}

const pressControl = label =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));
const typeComment = text =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Comment'), text));

test('a refused photo permission is explained, and the comment can still be sent', async () => {
  photos.pickPhotos.mockResolvedValue({ status: 'denied' });
  render(<TestForm />);
  await typeComment('Two lanes open');
  await pressControl('Choose photos');
  expect(screen.getByText(/no access to your photos/)).toBeOnTheScreen();

  await pressControl('Send');
  expect(queue.enqueue.mock.calls[0][1]).toMatchObject({
    comment: 'Two lanes open',
    photoFileNames: [],
  });
});

test('a comment of 501 characters shows an error and is not queued', async () => {
  render(<TestForm />);
  await typeComment('a'.repeat(501));
  await pressControl('Send');
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(queue.enqueue).not.toHaveBeenCalled();
});

test('pressing the chosen star again empties the draft, which is then not queued', async () => {
  render(<TestForm />);
  await pressControl('3 stars');
  await pressControl('3 stars');
  await pressControl('Send');
  expect(queue.enqueue).not.toHaveBeenCalled();
});

test('Send waits for photos that are still being resized', async () => {
  let finishResizing;
  photos.pickPhotos.mockReturnValue(
    new Promise(resolve => (finishResizing = resolve))
  );
  render(<TestForm />);
  fireEvent.press(screen.getByLabelText('Choose photos'));
  fireEvent.press(screen.getByLabelText('Send'));
  await act(async () => {});

  await act(async () =>
    finishResizing({ status: 'picked', fileNames: ['a.jpg'] })
  );

  expect(queue.enqueue.mock.calls[0][1].photoFileNames).toEqual(['a.jpg']);
});

test('a queued review is sent without a photo whose file is missing', async () => {
  const api = { call: jest.fn() };
  photos.hasPhoto = async fileName => fileName === 'a.jpg';
  photos.getUploadPart = async name => ({ name });
  await reviewQueueKind.send(
    { photoFileNames: ['missing.jpg', 'a.jpg'] },
    { api, ports: { photos } }
  );
  expect(api.call.mock.calls[0][2].files.photos).toEqual([{ name: 'a.jpg' }]);
});

test('deleteAbandonedPhotos deletes only files that no queued review has', async () => {
  photos.listPhotos = async () => ['queued.jpg', 'abandoned.jpg'];
  const item = {
    kind: reviewQueueKind.name,
    payload: { photoFileNames: ['queued.jpg'] },
  };
  await deleteAbandonedPhotos({
    ports: { photos },
    queue: { items: { getValue: () => [item] } },
    stores: { getStore: () => ({ getValue: () => [] }) },
  });
  expect(photos.deletePhoto.mock.calls).toEqual([['abandoned.jpg']]);
});
