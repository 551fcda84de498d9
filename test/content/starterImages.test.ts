import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  getStarterImage,
  getStarterImageSource,
  starterImages,
} from '../../app/content/starterImages';
import {
  createSearchIndex,
  searchRecords,
} from '../../app/domain/search/searchIndex';

/** Image ids, each with the US and UK names that must find it. */
const EVERYDAY_CONCEPTS: Record<string, string[]> = {
  'wake-up': ['wake up'],
  'brush-teeth': ['brush teeth'],
  toilet: ['toilet', 'loo'],
  'flush-toilet': ['flush toilet'],
  'toilet-paper': ['toilet paper', 'toilet roll'],
  'wash-hands': ['wash hands'],
  'dry-hands': ['dry hands'],
  'wash-face': ['wash face'],
  bath: ['bath'],
  shower: ['shower'],
  'wash-hair': ['wash hair'],
  'brush-hair': ['brush hair'],
  'get-dressed': ['get dressed'],
  undress: ['undress'],
  pajamas: ['pajamas', 'pyjamas'],
  socks: ['socks'],
  shoes: ['shoes'],
  coat: ['coat'],
  bed: ['bed'],
  sleep: ['sleep'],
  'clean-up': ['clean up', 'tidy up'],
  eat: ['eat'],
  drink: ['drink'],
  breakfast: ['breakfast'],
  'lunch-box': ['lunch box'],
  dinner: ['dinner'],
  water: ['water'],
  milk: ['milk'],
  juice: ['juice'],
  apple: ['apple'],
  banana: ['banana'],
  sandwich: ['sandwich'],
  pizza: ['pizza'],
  pasta: ['pasta'],
  cereal: ['cereal'],
  yogurt: ['yogurt', 'yoghurt'],
  cookie: ['cookie', 'biscuit'],
  'chicken-nuggets': ['chicken nuggets'],
  'ice-cream': ['ice cream'],
  school: ['school'],
  classroom: ['classroom'],
  'school-bag': ['backpack', 'school bag'],
  bus: ['bus'],
  read: ['read'],
  write: ['write'],
  math: ['math', 'maths'],
  art: ['art'],
  music: ['music'],
  pe: ['gym', 'PE'],
  'circle-time': ['circle time'],
  'line-up': ['line up', 'queue'],
  'raise-hand': ['raise hand'],
  sit: ['sit'],
  computer: ['computer'],
  worksheet: ['worksheet'],
  playground: ['playground'],
  swing: ['swing'],
  slide: ['slide'],
  ball: ['ball'],
  blocks: ['blocks'],
  puzzle: ['puzzle', 'jigsaw'],
  bubbles: ['bubbles'],
  'teddy-bear': ['teddy'],
  trampoline: ['trampoline'],
  bike: ['bike'],
  swim: ['swim'],
  tv: ['TV', 'telly'],
  tablet: ['tablet'],
  walk: ['walk'],
  home: ['home'],
  car: ['car'],
  store: ['store', 'shop'],
  park: ['park'],
  restaurant: ['restaurant'],
  library: ['library'],
  beach: ['beach'],
  train: ['train'],
  plane: ['plane', 'airplane', 'aeroplane'],
  'birthday-party': ['birthday party'],
  doctor: ['doctor'],
  dentist: ['dentist'],
  nurse: ['nurse'],
  hospital: ['hospital'],
  'take-medicine': ['medicine'],
  shot: ['shot', 'injection'],
  bandage: ['bandage', 'plaster'],
  haircut: ['haircut'],
  'cut-nails': ['cut nails'],
  'tummy-ache': ['tummy ache'],
  headache: ['headache'],
  'ear-defenders': ['ear defenders'],
  happy: ['happy'],
  sad: ['sad'],
  angry: ['angry'],
  scared: ['scared'],
  worried: ['worried'],
  calm: ['calm'],
  excited: ['excited'],
  tired: ['tired'],
  hungry: ['hungry'],
  'too-loud': ['too loud'],
  mom: ['mom', 'mum'],
  dad: ['dad'],
  brother: ['brother'],
  sister: ['sister'],
  baby: ['baby'],
  grandma: ['grandma'],
  grandpa: ['grandpa', 'grandad'],
  teacher: ['teacher'],
  friends: ['friends'],
  family: ['family'],
  yes: ['yes'],
  no: ['no'],
  help: ['help'],
  wait: ['wait'],
  stop: ['stop'],
  more: ['more'],
  finished: ['finished', 'all done'],
  quiet: ['quiet'],
  hello: ['hello'],
  share: ['share'],
};

const STARTER_TAGS =
  'routine food school play place health feeling people core clothes home transport animals nature weather holidays';

describe('the starter library', () => {
  const searchIndex = createSearchIndex(starterImages);
  const conceptNames = Object.entries(EVERYDAY_CONCEPTS).flatMap(
    ([id, names]) => names.map(name => [name, id]),
  );

  test.each(conceptNames)(
    'finds "%s" in the first row of results',
    (name, id) => {
      const firstRow = searchRecords(searchIndex, name).slice(0, 4);
      expect(firstRow.map(image => image.id)).toContain(id);
    },
  );

  test('holds at least 550 images', () => {
    expect(starterImages.length).toBeGreaterThanOrEqual(550);
  });

  test('holds at least 60 photos', () => {
    const photos = starterImages.filter(({kind}) => kind === 'photo');
    expect(photos.length).toBeGreaterThanOrEqual(60);
  });

  test('takes less than 12 MB', () => {
    const directory = path.join(__dirname, '../../assets/starter');
    const byteCount = readdirSync(directory)
      .map(fileName => statSync(path.join(directory, fileName)).size)
      .reduce((total, size) => total + size);
    expect(byteCount).toBeLessThan(12_000_000);
  });

  test('has a bundled file for every entry', () => {
    const missing = starterImages.filter(({id}) => !getStarterImageSource(id));
    expect(missing).toEqual([]);
  });

  test('uses exactly the starter tags', () => {
    const tags = new Set(starterImages.flatMap(image => image.tags));
    expect(tags).toEqual(new Set(STARTER_TAGS.split(' ')));
  });

  test('has no entry and no file for an unknown id', () => {
    expect(getStarterImage('constructor')).toBeUndefined();
    expect(getStarterImageSource('constructor')).toBeUndefined();
  });
});
