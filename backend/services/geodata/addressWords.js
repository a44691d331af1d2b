import { getSearchTerms } from '../../domain/search.js';

// Spellings of one word, the postal abbreviation first.
const SPELLING_GROUPS = `
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast,
  sw southwest, aly alley, ave av avenue, bch beach, blvd bl boul boulevard,
  bnd bend, byp bypass, cir cr circle, cres crescent, crk creek, cswy causeway,
  ct crt court, ctr center centre, cv cove, cyn canyon, dr drv drive,
  expy expressway, ext extension, ft fort, fwy freeway, gdns gardens, gln glen,
  grv grove, holw hollow, hts heights, hwy highway, jct junction, lk lake,
  ln lane, lndg landing, mdw meadow, mdws meadows, mnr manor, mt mount,
  mtn mountain, pkwy pky pw parkway, pl place, plz plaza, pt point, rd road,
  rdg ridge, rte rt route, sq square, st str street saint, ter terr terrace,
  tpke turnpike, trce trace, trl trail, vly valley, vw view, way wy,
  xing crossing, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth,
  6th sixth, 7th seventh, 8th eighth, 9th ninth, 10th tenth, 11th eleventh,
  12th twelfth`
  .split(',')
  .map(getSearchTerms);

const SPELLINGS_BY_WORD = new Map(
  SPELLING_GROUPS.flatMap(group => group.map(word => [word, group])),
);

const STATE_NAMES_BY_CODE = new Map(
  `al alabama, ak alaska, az arizona, ar arkansas, ca california, co colorado,
  ct connecticut, de delaware, dc district of columbia, fl florida, ga georgia,
  hi hawaii, id idaho, il illinois, in indiana, ia iowa, ks kansas, ky kentucky,
  la louisiana, me maine, md maryland, ma massachusetts, mi michigan,
  mn minnesota, ms mississippi, mo missouri, mt montana, ne nebraska, nv nevada,
  nh new hampshire, nj new jersey, nm new mexico, ny new york,
  nc north carolina, nd north dakota, oh ohio, ok oklahoma, or oregon,
  pa pennsylvania, ri rhode island, sc south carolina, sd south dakota,
  tn tennessee, tx texas, ut utah, vt vermont, va virginia, wa washington,
  wv west virginia, wi wisconsin, wy wyoming`
    .split(',')
    .map(getSearchTerms)
    .map(([code, ...nameWords]) => [code, nameWords.join(' ')]),
);

const STATE_CODES_BY_NAME = new Map(
  [...STATE_NAMES_BY_CODE].map(([code, name]) => [name, code]),
);

/** Returns `st`, `street` and the other spellings for any one of them. */
export const getSpellings = word => SPELLINGS_BY_WORD.get(word) ?? [word];

/** Returns the same text for every spelling of the same lowercase words. */
export const buildCanonicalText = words =>
  words.map(word => getSpellings(word)[0]).join(' ');

/** Returns `oh` for `oh` or `ohio`, and null for anything but a US state. */
export const findStateCode = text =>
  STATE_NAMES_BY_CODE.has(text)
    ? text
    : (STATE_CODES_BY_NAME.get(text) ?? null);

export const findStateName = code => STATE_NAMES_BY_CODE.get(code) ?? null;
