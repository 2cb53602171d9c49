import { screen, userEvent } from '@testing-library/react-native';
import { buildPost, OWN_AUTHOR, pressAndSettle, renderFeed } from '../support/community';
import { respondWithError } from '../support/httpAdapter';
import { launchApp, navigateTo } from '../support/renderApp';

const PHOTO = { fileName: 'photo.jpg', width: 1600, height: 1200 };

function mockCreatePost() {
  return jest.fn(({ body: { id, body } }) => buildPost({ id, body, author: OWN_AUTHOR }));
}

async function renderComposer({ text = 'Day one done.', routes, params } = {}) {
  const services = await renderFeed({ routes });
  await navigateTo('ComposePost', params);
  await pressAndSettle('I agree');
  await userEvent.paste(screen.getByLabelText('Your post'), text);
  return services;
}

async function addPhoto({ photoPicker }) {
  photoPicker.pickPhoto.mockResolvedValue(PHOTO);
  await pressAndSettle('Add photo');
}

async function relaunchOnFeed(services) {
  screen.unmount();
  await launchApp(services);
  await navigateTo('Tabs', { screen: 'Community' });
}

function listSentIds(createPost) {
  return createPost.mock.calls.map(([{ body }]) => body.id);
}

test('the guidelines are shown only before the first post', async () => {
  await renderComposer({ text: '' });
  await pressAndSettle('Close');

  await pressAndSettle('Post');

  expect(screen.getByLabelText('Your post')).toBeOnTheScreen();
});

test('a blank post is not sent', async () => {
  await renderComposer({ text: '  ' });

  await pressAndSettle('Post');

  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
});

test('a published post replaces its draft in the feed', async () => {
  await renderComposer({ routes: { 'POST /posts': mockCreatePost() } });

  await pressAndSettle('Post');

  expect(screen.getByRole('button', { name: 'Day one done.' })).toBeOnTheScreen();
  expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
});

test("a Pocket's post is sent with its Pocket and its uploaded photo", async () => {
  const createPost = mockCreatePost();
  const routes = { 'POST /posts': createPost, 'POST /media': () => ({ imageKey: 'image-1' }) };
  await addPhoto(await renderComposer({ routes, params: { pocketId: 'pocket-1' } }));

  await pressAndSettle('Post');

  expect(createPost.mock.lastCall[0].body).toMatchObject({
    pocketId: 'pocket-1',
    imageKey: 'image-1',
  });
});

test('an unreadable photo shows an error', async () => {
  const { photoPicker } = await renderComposer();
  photoPicker.pickPhoto.mockRejectedValue(new Error('Decoding failed'));

  await pressAndSettle('Add photo');

  expect(screen.getByText('That photo couldn’t be read. Choose another one.')).toBeOnTheScreen();
});

test('an unreadable photo does not hide why the post then fails', async () => {
  const { photoPicker } = await renderComposer();
  photoPicker.pickPhoto.mockRejectedValue(new Error('Decoding failed'));
  await pressAndSettle('Add photo');

  await pressAndSettle('Post');

  expect(screen.getByText(/^Can’t reach Daystone/)).toBeOnTheScreen();
});

test('a failed upload keeps the text and the photo', async () => {
  await addPhoto(await renderComposer());

  await pressAndSettle('Post');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Day one done.');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

test('closing the composer keeps the text as a draft', async () => {
  await renderComposer();
  await pressAndSettle('Close');

  await pressAndSettle('Carry on writing');

  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Day one done.');
});

test('discarding a draft deletes its photo', async () => {
  const services = await renderComposer();
  await addPhoto(services);
  await pressAndSettle('Close');

  await pressAndSettle('Discard draft');

  expect(services.photoPicker.deletePhoto).toHaveBeenCalledWith(PHOTO);
});

test('a retry after a relaunch reuses the id of the failed attempt', async () => {
  const createPost = mockCreatePost().mockImplementationOnce(respondWithError(503, 'UNKNOWN'));
  const services = await renderComposer({ routes: { 'POST /posts': createPost } });
  await pressAndSettle('Post');
  await relaunchOnFeed(services);

  await pressAndSettle('Retry');

  const [firstId, secondId] = listSentIds(createPost);
  expect(secondId).toBe(firstId);
});

test('a post that was in flight when the app was killed offers Retry', async () => {
  const services = await renderComposer({ routes: { 'POST /posts': () => new Promise(() => {}) } });
  await pressAndSettle('Post');

  await relaunchOnFeed(services);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a draft whose id was already posted with other text gets a new id', async () => {
  const createPost = mockCreatePost().mockImplementationOnce(respondWithError(409, 'ID_IN_USE'));
  await renderComposer({ routes: { 'POST /posts': createPost } });
  await pressAndSettle('Post');

  await pressAndSettle('Retry');

  expect(new Set(listSentIds(createPost)).size).toBe(2);
});
