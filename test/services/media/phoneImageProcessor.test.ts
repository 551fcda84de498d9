import {ImageManipulator} from 'expo-image-manipulator';

import {moveUriToPath} from '../../../app/services/files/phoneFileStore';
import {phoneImageProcessor} from '../../../app/services/media/phoneImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn(() => mockContext)},
  SaveFormat: {JPEG: 'jpeg', WEBP: 'webp'},
}));
jest.mock('expo-video', () => ({createVideoPlayer: () => mockPlayer}));
jest.mock('expo-file-system', () => ({File: jest.fn(() => mockFile)}));
jest.mock('../../../app/services/files/phoneFileStore', () => ({
  moveUriToPath: jest.fn(),
  phoneFileStore: {resolveAssetUri: async () => 'file:///bundle/apple.webp'},
}));

const OUTPUT_URI = 'file:///cache/output.webp';
const mockImage = {
  saveAsync: jest.fn(async () => ({uri: OUTPUT_URI})),
  release: jest.fn(),
};
const mockContext = {
  rotate: jest.fn(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};
const mockFile = {base64: async () => 'AAAA', delete: jest.fn()};
const mockPlayer = {
  status: 'loading',
  addListener: jest.fn(),
  generateThumbnailsAsync: jest.fn(async () => [{release: jest.fn()}]),
  release: jest.fn(),
};

const encodePhoto = (rotationDegrees?: 90) =>
  phoneImageProcessor.encodeImage('file:///photo.jpg', 'media/a.webp', {
    maxEdge: 1600,
    rotationDegrees,
  });

const createPoster = () =>
  phoneImageProcessor.createVideoPoster(
    'file:///a.mp4',
    'media/poster.webp',
    640,
  );

const emitVideoStatus = (status: string) =>
  mockPlayer.addListener.mock.calls[0][1]({status});

beforeEach(() => jest.clearAllMocks());

test('bounds both edges while decoding', async () => {
  await encodePhoto();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///photo.jpg',
    {maxWidth: 1600, maxHeight: 1600},
  );
});

test('saves WebP at the destination path', async () => {
  await encodePhoto();

  expect(mockImage.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({format: 'webp'}),
  );
  expect(moveUriToPath).toHaveBeenCalledWith(OUTPUT_URI, 'media/a.webp');
});

test('rotates on request', async () => {
  await encodePhoto(90);

  expect(mockContext.rotate).toHaveBeenCalledWith(90);
});

test('writes no file for an undecodable image', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Corrupt'));

  await expect(encodePhoto()).rejects.toThrow('Corrupt');

  expect(moveUriToPath).not.toHaveBeenCalled();
});

test('inlines a bundled image and deletes the intermediate file', async () => {
  expect(await phoneImageProcessor.createDataUri(1, 400)).toBe(
    'data:image/webp;base64,AAAA',
  );
  expect(mockFile.delete).toHaveBeenCalled();
});

test('inlines an image as JPEG on request', async () => {
  const dataUri = await phoneImageProcessor.createDataUri(1, 400, 'jpeg');

  expect(dataUri).toBe('data:image/jpeg;base64,AAAA');
  expect(mockImage.saveAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({format: 'jpeg'}),
  );
});

test('takes the poster only after the video has loaded', async () => {
  const creation = createPoster();
  expect(mockPlayer.generateThumbnailsAsync).not.toHaveBeenCalled();

  emitVideoStatus('readyToPlay');
  await creation;

  expect(moveUriToPath).toHaveBeenCalledWith(OUTPUT_URI, 'media/poster.webp');
});

test('releases the player of an undecodable video', async () => {
  const creation = createPoster();

  emitVideoStatus('error');

  await expect(creation).rejects.toThrow('cannot decode');
  expect(mockPlayer.release).toHaveBeenCalled();
});
