import type {HairStyle} from './hair';

export type Age = 'child' | 'adult';

export interface Outfit {
  topColor: string;
  /** `none` leaves the upper body bare, for a bath. */
  top: 'shortSleeves' | 'longSleeves' | 'coat' | 'none';
  pattern?: 'stripes' | 'dots' | 'star';
  bottomColor: string;
  bottom: 'pants' | 'shorts' | 'skirt';
  footwearColor: string;
  footwear: 'shoes' | 'socks' | 'none';
}

export interface Character {
  age: Age;
  skinColor: string;
  hairStyle: HairStyle;
  hairColor: string;
  outfit: Outfit;
  glassesColor?: string;
  earDefendersColor?: string;
  facialHair?: 'beard' | 'mustache';
  hasEyelashes?: boolean;
  hasFreckles?: boolean;
  hasWrinkles?: boolean;
}

/** Lengths in rig units. A child stands about 420 tall and an adult about 560. */
export interface Proportions {
  torsoHeight: number;
  torsoHalfWidth: number;
  /** The distance from the hip to the center of the head. */
  headHeight: number;
  headScale: number;
  upperArmLength: number;
  forearmLength: number;
  armWidth: number;
  handScale: number;
  /** The length of the thigh, and of the shin. */
  legBoneLength: number;
  legWidth: number;
}

export const PROPORTIONS: Record<Age, Proportions> = {
  child: {
    torsoHeight: 124,
    torsoHalfWidth: 49,
    headHeight: 196,
    headScale: 1,
    upperArmLength: 56,
    forearmLength: 50,
    armWidth: 28,
    handScale: 1,
    legBoneLength: 58,
    legWidth: 40,
  },
  adult: {
    torsoHeight: 176,
    torsoHalfWidth: 57,
    headHeight: 248,
    headScale: 0.92,
    upperArmLength: 82,
    forearmLength: 74,
    armWidth: 31,
    handScale: 1.1,
    legBoneLength: 102,
    legWidth: 46,
  },
};

export function changeOutfit(
  character: Character,
  changes: Partial<Outfit>,
): Character {
  return {...character, outfit: {...character.outfit, ...changes}};
}
