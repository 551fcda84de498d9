import {stemPlural} from '../search/tokenize';

/** Plurals with a meaning of their own: tablets are medicine. */
const DISTINCT_PLURALS = new Set([
  'glasses',
  'leaves',
  'shorts',
  'tablets',
  'teeth',
]);

export function stemNoun(token: string): string {
  return DISTINCT_PLURALS.has(token) ? token : stemPlural(token);
}

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/).map(stemNoun));
}

/** Each line lists variants and ends with the word that replaces them. */
function createWordMap(lines: string): Map<string, string> {
  return new Map(
    lines
      .trim()
      .split('\n')
      .flatMap(line => {
        const [variants, word] = line.split('>').map(part => part.trim());
        return [...createWordSet(variants)].map(
          variant => [variant, stemNoun(word)] as const,
        );
      }),
  );
}

/** Words that never decide which picture fits. */
export const FILLER_WORDS = createWordSet(`
  a an the this that these those some any each every all both it its
  i me my mine we us our you your he him his she her they them their
  myself yourself am is are was were be been being s m re ll ve d
  will would can could may might should must shall let
  please now soon today sometimes usually often always just really very
  minute min hour pm oclock own of and or n
`);

/** Filler in a caption, but part of a keyword: "break time", "new year". */
export const QUALIFIERS = createWordSet(
  'time need want try new little big quick',
);

/** Words that start a detail of the main action: "read with Dad". */
export const PREPOSITIONS = createWordSet(`
  to at in into onto with for from by about before after during until near
  around under over when while because if so but
`);

export const NEGATIONS = createWordSet('no not never without dont cannot');

/** Words that tell actions apart: "pants up" and "pants down". */
export const PARTICLES = createWordSet('on off up down out away back');

/** Verbs that a caption may omit or swap: "(take a) bath", "(put) shoes on". */
export const LIGHT_VERBS = createWordSet(`
  go goes get put take have has do use come pull grab give wear visit say feel
`);

/** Words that fit a caption, unless it also names something more specific. */
export const GENERAL_WORDS = createWordSet(`
  eat drink play ride sit walk wait help finish finished done listen talk cook
  bake meal food toy game home school outside morning night evening bag bowl
  cup plate mom dad family teacher friend door chair seat paper picture
`);

/**
 * Words with everyday senses that their picture does not show. Alone they fit
 * only a caption that says nothing else: "Right", but not "that is right".
 */
export const AMBIGUOUS_WORDS = createWordSet(`
  right left next again more yes ok okay good great well what think idea plan
  change start stop end look see hear watch show find search check turn point
  call card post letter list note page sheet file record date month work job
  top cap box case match fall spring light dark sound volume slow strong kind
  cut stick mix fix drop tap touch pay charge fly trip cross lift class room
  wash clean dry brush wipe rinse pack set make pick hang line face hand rest
  like wrong correct closed private fair mass band scan signal green wet hot
  cold sub tube coach tie wrap grow photo ready first last thing people ask
  day part bit short mine loud sorry enough another other extra here way
  ice fire alarm leave leaves man woman boy girl children bite build break
`);

/** Regional and family variants, so that keywords need not list every pairing. */
export const SYNONYMS = createWordMap(`
  mum mummy mommy mama mamma mother mam > mom
  daddy papa dada father > dad
  granny gran nan nana nanna grandmother grammy > grandma
  grandad granddad grandfather gramps > grandpa
  pyjamas pjs pj jammies > pajamas
  trousers > pants
  jacket > coat
  sneakers trainers > shoes
  backpack rucksack > bag
  faucet > tap
  loo potty lavatory > toilet
  television telly > tv
  ipad > tablet
  bicycle > bike
  yoghurt > yogurt
  colour > color
  colouring > coloring
  tidy > clean
  doggy doggie puppy > dog
  fingernails toenails > nails
  belly stomach > tummy
  rubbish garbage > trash
`);

export const IRREGULAR_VERBS = createWordMap(`
  ate eaten > eat
  drank > drink
  went gone going > go
  got > get
  took taken > take
  had > have
  did does doing > do
  made > make
  came > come
  said > say
  felt > feel
  gave given > give
  wore worn > wear
  woke woken > wake
  slept > sleep
  sat > sit
  ran > run
  rode ridden > ride
  swam > swim
  sang sung > sing
  wrote written > write
  drew drawn > draw
  drove > drive
  flew > fly
  built > build
  fed > feed
  hung > hang
  threw > throw
  blew > blow
  swept > sweep
  bought > buy
`);

/** Words that look inflected, but do not mean their base word. */
export const UNINFLECTED_WORDS = createWordSet(`
  training parking boxing dressing starting stared staring booked booking
  rocking rocked banking pressing evening morning wedding seated handed handing
  heated heading lining tied timing typing caring cared capped
`);
