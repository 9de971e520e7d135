import { MS_PER_DAY } from './dates';
import { MS_PER_MINUTE } from './times';

/**
 * Offsets are sampled once per block. No zone has two transitions within 5 days from 1980 on (the
 * closest pairs are just under 7 days apart), so a block holds at most one.
 */
const BLOCK_MS = 5 * MS_PER_DAY;

interface OffsetBlock {
  offsetBeforeMs: number;
  offsetAfterMs: number;
  /** First instant with `offsetAfterMs`. The end of the block when it has no transition. */
  transitionUtc: number;
}

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  blocksByIndex: Map<number, OffsetBlock>;
}

const cachesByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cachesByTimeZone.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    cache = { formatter, blocksByIndex: new Map() };
    cachesByTimeZone.set(timeZone, cache);
  }
  return cache;
}

/** Parses the output of `format`, because Hermes on iOS mislabels the parts of `formatToParts`. */
function readOffsetMs(formatter: Intl.DateTimeFormat, instantUtc: number): number {
  const text = formatter.format(instantUtc);
  const match = /(?:GMT|UTC)(?:([+\-−])(\d{1,2})(?::(\d{2}))?)?/.exec(text);
  if (!match) throw new RangeError(`Expected a GMT offset in formatter output, received "${text}"`);
  const [, sign = '+', hours = '0', minutes = '0'] = match;
  const magnitudeMs = (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
  return sign === '+' ? magnitudeMs : -magnitudeMs;
}

function readBlock({ formatter, blocksByIndex }: ZoneCache, blockIndex: number): OffsetBlock {
  let lowUtc = blockIndex * BLOCK_MS;
  let highUtc = lowUtc + BLOCK_MS;
  const offsetBeforeMs =
    blocksByIndex.get(blockIndex - 1)?.offsetAfterMs ?? readOffsetMs(formatter, lowUtc);
  const offsetAfterMs =
    blocksByIndex.get(blockIndex + 1)?.offsetBeforeMs ?? readOffsetMs(formatter, highUtc);

  // Binary search for the minute of the transition.
  while (offsetBeforeMs !== offsetAfterMs && highUtc - lowUtc > MS_PER_MINUTE) {
    const middleUtc = Math.floor((lowUtc + highUtc) / 2 / MS_PER_MINUTE) * MS_PER_MINUTE;
    if (readOffsetMs(formatter, middleUtc) === offsetBeforeMs) lowUtc = middleUtc;
    else highUtc = middleUtc;
  }
  return { offsetBeforeMs, offsetAfterMs, transitionUtc: highUtc };
}

function getBlock(instantUtc: number, timeZone: string): OffsetBlock {
  const cache = getZoneCache(timeZone);
  const blockIndex = Math.floor(instantUtc / BLOCK_MS);
  let block = cache.blocksByIndex.get(blockIndex);
  if (!block) {
    block = readBlock(cache, blockIndex);
    cache.blocksByIndex.set(blockIndex, block);
  }
  return block;
}

/** Returns wall time minus UTC at `instantUtc`, in milliseconds. */
export function getOffsetMs(instantUtc: number, timeZone: string): number {
  const block = getBlock(instantUtc, timeZone);
  return instantUtc < block.transitionUtc ? block.offsetBeforeMs : block.offsetAfterMs;
}

/** Returns the instant of the only transition between `fromUtc` and `toUtc`, under 5 days apart. */
export function findTransitionUtc(fromUtc: number, toUtc: number, timeZone: string): number {
  const block = getBlock(fromUtc, timeZone);
  const isInFirstBlock = getOffsetMs(fromUtc, timeZone) !== block.offsetAfterMs;
  return (isInFirstBlock ? block : getBlock(toUtc, timeZone)).transitionUtc;
}

export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}
