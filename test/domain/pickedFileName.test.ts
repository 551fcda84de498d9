import {deriveNameFromFile} from '../../app/domain/pickedFileName';

test.each([
  ['our-car.jpg', 'Our car'],
  ['école_de_Sam.png', 'École de Sam'],
  ['step 2.webp', 'Step 2'],
])('%s is named %s', (fileName, expectedName) => {
  expect(deriveNameFromFile(fileName)).toBe(expectedName);
});

test.each([
  null,
  '.jpg',
  'image.jpg',
  'image (2).jpg',
  'IMG_0042.HEIC',
  '33.jpg',
  'PXL_20260302_090000123.mp4',
  'A1B2C3D4-E5F6-4A7B-8C9D-0E1F2A3B4C5D.jpg',
  'rn_image_picker_lib_temp_a1b2c3d4-e5f6-4a7b-8c9d-0e1f2a3b4c5d.jpg',
])('%s gives no name', fileName => {
  expect(deriveNameFromFile(fileName)).toBeNull();
});

test('a long file name is cut to 60 characters', () => {
  expect(deriveNameFromFile(`${'a'.repeat(80)}.jpg`)).toHaveLength(60);
});
