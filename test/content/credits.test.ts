import {photoCredits, sourceCredits} from '../../app/content/credits';
import {starterImages} from '../../app/content/starterImages';

test('every bundled photo has a credit', () => {
  const photos = starterImages.filter(({kind}) => kind === 'photo');
  expect(photoCredits.map(({imageId}) => imageId).sort()).toEqual(
    photos.map(({id}) => id).sort(),
  );
});

test('every license other than the public domain links to its terms', () => {
  const unlinkedCredits = [...sourceCredits, ...photoCredits].filter(
    ({license, licenseUrl}) => license !== 'Public domain' && !licenseUrl,
  );
  expect(unlinkedCredits).toEqual([]);
});
