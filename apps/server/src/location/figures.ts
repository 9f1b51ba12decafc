import type { Coordinates } from '@aside/contract';

/** A number written like a coordinate, and whether it has the value of one of the asker's. */
export interface Figure {
  start: number;
  end: number;
  isLat: boolean;
  isLng: boolean;
  /**
   * What it takes to believe that. `48.857` and `48.86° N` stand alone, `48.86` and `48,857` need
   * the other coordinate nearby, and `48.9` needs it right alongside.
   */
  needs: 'nothing' | 'nearby' | 'alongside';
}

/** How far back a figure looks, to know that it does not start inside a number or a URL's escape. */
export const LOOKBEHIND_UNITS = 3;

const SIGN = '[-+−–]';
const DEGREE = '[°º˚度]';
const MINUTE = `['′’分]`;
const SECOND = `(?:["″”秒]|['′’]{2})`;
const SPACE = '[ \\u00A0\\u202F]';
const START = String.raw`(?:(?<![\d%]|\d\.)|(?<=%[\dA-F]{2}))`;
const SIXTIETHS = String.raw`\d{1,2}(?:[.,]\d{1,8})?`;
const HEMISPHERE = `${SPACE}?[NSEWO](?![A-Za-zÀ-ÿ])`;

const SEXAGESIMAL =
  String.raw`(?<degrees>\d{1,3})${DEGREE}${SPACE}?(?<minutes>${SIXTIETHS})${MINUTE}` +
  `(?:${SPACE}?(?<seconds>${SIXTIETHS})${SECOND})?`;
// The comma in "7,48.857" separates two numbers.
const DECIMAL =
  String.raw`(?<whole>\d{1,3})(?:\.|(?<comma>,)(?!\d{1,3}\.\d))(?<decimals>\d{1,20})` +
  `(?<degreeSign>${SPACE}?${DEGREE})?`;
const FIGURE = new RegExp(
  `${SIGN}?${START}(?:${SEXAGESIMAL}|${DECIMAL})(?<hemisphere>${HEMISPHERE})?`,
  'g'
);

const FIGURE_PART = String.raw`(?:[\d.,NSEWO]|${DEGREE}|${MINUTE}|${SECOND}|${SPACE})`;
const LONGEST_FIGURE = 40;
const UNFINISHED = new RegExp(String.raw`(?:${SIGN}?\d${FIGURE_PART}*|${SIGN})$`);

/** The rounding that the coordinates came with. */
const FINEST_STEP = 0.001;
const FLOAT_NOISE = 1e-9;

/** Arabic, Persian and full-width numerals as ASCII, with every offset unchanged. */
function inAsciiDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.');
}

function toNumber(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}

interface Reading {
  degrees: number;
  /** The size of its last digit. Models both round and cut, so anything nearer is a match. */
  step: number;
  needs: Figure['needs'];
}

function read(parts: Record<string, string | undefined>): Reading {
  const { degrees, minutes, seconds, whole, comma, decimals, degreeSign, hemisphere } = parts;
  if (decimals === undefined) {
    return {
      degrees: toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600,
      // A model's arithmetic is a few seconds out.
      step: seconds || /[.,]/.test(minutes ?? '') ? 2 * FINEST_STEP : 1 / 60,
      needs: 'nothing',
    };
  }
  // "2,352" is far more often a count of reviews than a longitude.
  const isPrecise = decimals.length > (comma && !degreeSign && !hemisphere ? 3 : 2);
  const alone = isPrecise || (degreeSign && hemisphere);
  return {
    degrees: Number(`${whole}.${decimals}`),
    step: Math.max(10 ** -decimals.length, FINEST_STEP),
    needs: alone ? 'nothing' : decimals.length > 1 ? 'nearby' : 'alongside',
  };
}

/** Every number from `from` on that is written like a coordinate. Signs are not compared. */
export function findFigures(text: string, { lat, lng }: Coordinates, from = 0): Figure[] {
  FIGURE.lastIndex = from;
  return Array.from(inAsciiDigits(text).matchAll(FIGURE), match => {
    const [start, end] = [match.index, match.index + match[0].length];
    const { degrees, step, needs } = read(match.groups ?? {});
    const is = (own: number): boolean => Math.abs(degrees - Math.abs(own)) < step - FLOAT_NOISE;
    return { start, end, isLat: is(lat), isLng: is(lng), needs };
  });
}

/** Where a figure that more text could still change may begin, or else the text's length. */
export function unfinishedFrom(text: string): number {
  const tail = text.slice(-LONGEST_FIGURE);
  return text.length - (UNFINISHED.exec(inAsciiDigits(tail))?.[0].length ?? 0);
}
