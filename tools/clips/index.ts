import type {Clip} from './clip';
import {askingForABreak} from './timelines/askingForABreak';
import {askingForHelp} from './timelines/askingForHelp';
import {joiningAGame} from './timelines/joiningAGame';
import {joiningCircleTime} from './timelines/joiningCircleTime';
import {packingABag} from './timelines/packingABag';
import {raisingAHand} from './timelines/raisingAHand';
import {sayingHello} from './timelines/sayingHello';
import {sharingToys} from './timelines/sharingToys';
import {takingTurns} from './timelines/takingTurns';
import {waitingInLine} from './timelines/waitingInLine';

export const clips: Clip[] = [
  raisingAHand,
  sayingHello,
  askingForHelp,
  askingForABreak,
  takingTurns,
  sharingToys,
  waitingInLine,
  joiningAGame,
  joiningCircleTime,
  packingABag,
];
