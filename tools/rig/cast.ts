/** The people who appear in the illustrations, the stories and the clips. */
import type {Character, Outfit} from './character';
import {COLORS, HAIR_COLORS, SKIN_TONES} from './colors';

function createOutfit(topColor: string, options: Partial<Outfit> = {}): Outfit {
  return {
    topColor,
    top: 'longSleeves',
    bottomColor: COLORS.denim,
    bottom: 'pants',
    footwearColor: COLORS.red,
    footwear: 'shoes',
    ...options,
  };
}

export const SAM: Character = {
  age: 'child',
  skinColor: SKIN_TONES.mediumDark,
  hairStyle: 'curly',
  hairColor: HAIR_COLORS.black,
  outfit: createOutfit(COLORS.yellow),
};

export const MIA: Character = {
  age: 'child',
  skinColor: SKIN_TONES.light,
  hairStyle: 'bob',
  hairColor: HAIR_COLORS.brown,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.teal, {
    bottomColor: COLORS.navy,
    footwearColor: COLORS.pink,
  }),
};

export const LEO: Character = {
  age: 'child',
  skinColor: SKIN_TONES.light,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.red,
  hasFreckles: true,
  outfit: createOutfit(COLORS.green, {
    top: 'shortSleeves',
    pattern: 'stripes',
    footwearColor: COLORS.orange,
  }),
};

export const ZOE: Character = {
  age: 'child',
  skinColor: SKIN_TONES.dark,
  hairStyle: 'puffs',
  hairColor: HAIR_COLORS.black,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.pink, {
    top: 'shortSleeves',
    bottomColor: COLORS.purple,
    footwearColor: COLORS.yellow,
  }),
};

export const KAI: Character = {
  age: 'child',
  skinColor: SKIN_TONES.mediumLight,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.black,
  glassesColor: COLORS.denim,
  outfit: createOutfit(COLORS.red, {
    bottomColor: COLORS.navy,
    footwearColor: COLORS.blue,
  }),
};

export const ANA: Character = {
  age: 'child',
  skinColor: SKIN_TONES.medium,
  hairStyle: 'pigtails',
  hairColor: HAIR_COLORS.darkBrown,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.purple, {footwearColor: COLORS.teal}),
};

export const BEN: Character = {
  age: 'child',
  skinColor: SKIN_TONES.dark,
  hairStyle: 'cropped',
  hairColor: HAIR_COLORS.black,
  outfit: createOutfit(COLORS.blue, {
    top: 'shortSleeves',
    pattern: 'star',
    bottomColor: COLORS.navy,
  }),
};

export const IVY: Character = {
  age: 'child',
  skinColor: SKIN_TONES.light,
  hairStyle: 'long',
  hairColor: HAIR_COLORS.blond,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.blue, {bottomColor: COLORS.navy}),
};

export const RAVI: Character = {
  age: 'child',
  skinColor: SKIN_TONES.medium,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.darkBrown,
  outfit: createOutfit(COLORS.orange, {footwearColor: COLORS.green}),
};

export const MOM: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.medium,
  hairStyle: 'long',
  hairColor: HAIR_COLORS.darkBrown,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.red, {footwearColor: COLORS.brown}),
};

export const DAD: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.mediumDark,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.black,
  facialHair: 'beard',
  outfit: createOutfit(COLORS.blue, {
    bottomColor: COLORS.navy,
    footwearColor: COLORS.brown,
  }),
};

export const GRANDMA: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.mediumLight,
  hairStyle: 'bun',
  hairColor: HAIR_COLORS.gray,
  glassesColor: COLORS.purple,
  hasWrinkles: true,
  outfit: createOutfit(COLORS.purple, {
    bottom: 'skirt',
    bottomColor: COLORS.navy,
    footwearColor: COLORS.brown,
  }),
};

export const GRANDPA: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.mediumDark,
  hairStyle: 'balding',
  hairColor: HAIR_COLORS.gray,
  facialHair: 'mustache',
  glassesColor: COLORS.charcoal,
  hasWrinkles: true,
  outfit: createOutfit(COLORS.darkGreen, {
    bottomColor: COLORS.gray,
    footwearColor: COLORS.brown,
  }),
};

export const TEACHER: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.medium,
  hairStyle: 'bun',
  hairColor: HAIR_COLORS.black,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.teal, {
    bottomColor: COLORS.navy,
    footwearColor: COLORS.brown,
  }),
};

export const DOCTOR: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.dark,
  hairStyle: 'curly',
  hairColor: HAIR_COLORS.black,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.porcelain, {
    top: 'coat',
    bottomColor: COLORS.navy,
    footwearColor: COLORS.charcoal,
  }),
};

export const DENTIST: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.light,
  hairStyle: 'short',
  hairColor: HAIR_COLORS.brown,
  outfit: createOutfit(COLORS.teal, {
    top: 'shortSleeves',
    bottomColor: COLORS.teal,
    footwearColor: COLORS.charcoal,
  }),
};

export const NURSE: Character = {
  age: 'adult',
  skinColor: SKIN_TONES.mediumLight,
  hairStyle: 'bob',
  hairColor: HAIR_COLORS.black,
  hasEyelashes: true,
  outfit: createOutfit(COLORS.blue, {
    top: 'shortSleeves',
    bottomColor: COLORS.blue,
    footwearColor: COLORS.charcoal,
  }),
};
