import {ANA, DAD, GRANDMA, GRANDPA, MIA, MOM, RAVI, SAM} from '../../rig/cast';
import {changeOutfit, type Character} from '../../rig/character';
import {COLORS, SKIN_TONES} from '../../rig/colors';
import {FACES} from '../../rig/face';
import {drawFigure} from '../../rig/figure';
import {drawHead} from '../../rig/head';
import {mirrorArms, mirrorLegs} from '../../rig/postures';
import {drawFloorShadow, drawHeart} from '../../rig/props/symbols';
import {
  createEllipsePath,
  drawCircle,
  drawEllipse,
  drawTube,
  fillCircle,
  placeGroup,
  type Markup,
} from '../../rig/svg';
import {BACKDROPS, renderCutout, renderVignette, type Frame} from '../framing';
import type {Illustration} from '../illustration';

const BABY: Character = {
  ...changeOutfit(MIA, {
    topColor: COLORS.yellow,
    pattern: 'dots',
    bottomColor: COLORS.yellow,
    footwear: 'none',
  }),
  skinColor: SKIN_TONES.mediumLight,
  hairStyle: 'baby',
  hasEyelashes: false,
};

const PEARL_NECKLACE = [-30, -18, -6, 6, 18, 30].map(x =>
  drawCircle(x, -146 - (x * x) / 42, 5, COLORS.porcelain),
);

const SIBLINGS_FRAME: Frame = {x: 44, y: -150, size: 350};

/** The small child shows that the adult is a parent. */
function drawParentWithChild(parent: Character, child: Character): Markup {
  return [
    placeGroup(
      {x: -26, y: 36, scale: 1.1},
      drawFigure(parent, {face: FACES.happy, headTilt: 5}),
    ),
    placeGroup(
      {x: 66, y: 2, scale: 0.56},
      drawFigure(child, {face: FACES.calm, headTilt: -10}),
    ),
    drawHeart({x: 104, y: -240}),
  ];
}

/** The sibling stands behind and is smaller, so that the picture names `subject`. */
function drawSiblings(subject: Character, sibling: Character): Markup {
  return [
    placeGroup(
      {x: 126, y: 16, scale: 0.62},
      drawFigure(sibling, {headTurn: -0.4}),
    ),
    drawFigure(subject, {face: FACES.happy}),
  ];
}

export const familyIllustrations: Illustration[] = [
  {
    id: 'mom',
    name: 'Mom',
    tags: ['people'],
    keywords: ['mum', 'mother', 'mommy', 'mummy', 'mama', 'woman'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -168, size: 350},
        BACKDROPS.red,
        drawParentWithChild(MOM, ANA),
      ),
  },
  {
    id: 'dad',
    name: 'Dad',
    tags: ['people'],
    keywords: ['father', 'daddy', 'papa', 'man'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -168, size: 350},
        BACKDROPS.blue,
        drawParentWithChild(DAD, SAM),
      ),
  },
  {
    id: 'brother',
    name: 'Brother',
    tags: ['people'],
    keywords: ['boy', 'son', 'my brother'],
    renderSvg: () =>
      renderVignette(
        SIBLINGS_FRAME,
        BACKDROPS.green,
        drawSiblings(changeOutfit(RAVI, {pattern: 'stripes'}), ANA),
      ),
  },
  {
    id: 'sister',
    name: 'Sister',
    tags: ['people'],
    keywords: ['girl', 'daughter', 'my sister'],
    renderSvg: () =>
      renderVignette(
        SIBLINGS_FRAME,
        BACKDROPS.orange,
        drawSiblings(
          changeOutfit(ANA, {pattern: 'dots'}),
          changeOutfit(RAVI, {topColor: COLORS.teal}),
        ),
      ),
  },
  {
    id: 'baby',
    name: 'Baby',
    tags: ['people'],
    keywords: ['infant', 'new baby', 'baby brother', 'baby sister'],
    // Back to front: body, enlarged head, pacifier.
    renderSvg: () =>
      renderCutout(
        {x: 0, y: -105, size: 343},
        drawFloorShadow(0, 48, 110),
        placeGroup(
          {scale: 0.8},
          drawFigure(BABY, {
            ...mirrorLegs({knee: [66, 6], target: [62, 40], footAngle: -16}),
            ...mirrorArms({target: [96, -44], hand: 'open'}),
          }),
        ),
        placeGroup(
          {y: -168, scale: 1.12},
          drawHead(BABY, {...FACES.content, mouth: 'none'}),
          drawEllipse(0, 46, 21, 13, COLORS.blue),
          drawTube(createEllipsePath(0, 56, 10), COLORS.porcelain, 4),
        ),
      ),
  },
  {
    id: 'grandma',
    name: 'Grandma',
    tags: ['people'],
    keywords: ['grandmother', 'granny', 'nana', 'gran'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -222, size: 290},
        BACKDROPS.purple,
        drawFigure(GRANDMA, {onTorso: PEARL_NECKLACE}),
      ),
  },
  {
    id: 'grandpa',
    name: 'Grandpa',
    tags: ['people'],
    keywords: ['grandfather', 'grandad', 'granddad', 'gramps'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -208, size: 270},
        BACKDROPS.yellow,
        drawFigure(GRANDPA, {
          onTorso: [-140, -118, -96].map(y =>
            fillCircle(0, y, 4.5, COLORS.cream),
          ),
        }),
      ),
  },
  {
    id: 'family',
    name: 'Family',
    tags: ['people', 'home'],
    keywords: ['my family', 'parents', 'family time'],
    renderSvg: () =>
      renderVignette(
        {x: 0, y: -146, size: 450},
        BACKDROPS.orange,
        placeGroup({x: -84}, drawFigure(DAD, {headTilt: 5})),
        placeGroup({x: 84, y: 8}, drawFigure(MOM, {headTilt: -5})),
        placeGroup(
          {x: -66, y: 84, scale: 0.76},
          drawFigure(SAM, {face: FACES.happy}),
        ),
        placeGroup(
          {x: 76, y: 90, scale: 0.7},
          drawFigure(changeOutfit(ANA, {topColor: COLORS.teal}), {
            face: FACES.happy,
          }),
        ),
      ),
  },
];
