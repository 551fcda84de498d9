import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {phoneMediaPicker} from '../../../app/services/media/phoneMediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));

test('lets the gallery select several photos', async () => {
  await phoneMediaPicker.pickPhotos('gallery', 20);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 20,
  });
});

test('returns no photo on cancel', async () => {
  expect(await phoneMediaPicker.pickPhotos('camera', 1)).toEqual([]);
});

test('returns no video on cancel', async () => {
  expect(await phoneMediaPicker.pickVideo('gallery', 180)).toBeNull();
});

test('rejects when the library resolves with an error code', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValueOnce({errorCode: 'camera_unavailable'});

  await expect(phoneMediaPicker.pickPhotos('camera', 1)).rejects.toThrow(
    'camera_unavailable',
  );
});

test('limits the duration of a camera video', async () => {
  await phoneMediaPicker.pickVideo('camera', 180);

  expect(launchCamera).toHaveBeenLastCalledWith({
    mediaType: 'video',
    formatAsMp4: true,
    durationLimit: 180,
  });
});

test('reports the duration of a gallery video that exceeds the limit', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({assets: [{uri: 'file:///a.mp4', duration: 200}]});

  expect(await phoneMediaPicker.pickVideo('gallery', 180)).toEqual({
    uri: 'file:///a.mp4',
    fileName: null,
    durationSec: 200,
  });
});
