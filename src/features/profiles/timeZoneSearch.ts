import type { RawTimeZone } from '@vvo/tzdb';

import { compareStrings } from '../../domain/collections';
import { getCurrentTimeZoneName, getTimeZoneCity } from '../../domain/timeZoneNames';

export interface TimeZoneOption {
  /** The current IANA name, which an older device may know only by an alias. */
  timeZone: string;
  /** The zone's own city, or the other city that the query matched. */
  city: string;
  country: string;
}

interface SearchTerm {
  normalizedText: string;
  /** 0 is the zone's own city. A higher value ranks lower among equally close matches. */
  priority: number;
  /** Replaces the city of the option when this term is the best match. */
  city?: string;
}

interface IndexEntry {
  option: TimeZoneOption;
  terms: SearchTerm[];
  /** Stands in for the population, which the data set lacks: Madrid outranks the Canaries. */
  prominence: number;
}

export type TimeZoneIndex = readonly IndexEntry[];

type ZoneRecord = Pick<
  RawTimeZone,
  | 'name'
  | 'alternativeName'
  | 'abbreviation'
  | 'group'
  | 'countryName'
  | 'countryCode'
  | 'mainCities'
>;

const UTC_RECORD: ZoneRecord = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  abbreviation: 'GMT',
  group: ['UTC', 'Etc/UTC'],
  countryName: 'Coordinated Universal Time',
  countryCode: '',
  mainCities: [],
};

const COUNTRY_SYNONYMS: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  US: ['USA', 'US'],
};

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘.]/g, '')
    .replace(/[đıłøß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s/_,-]+/g, ' ')
    .trim();
}

function createIndexEntry(record: ZoneRecord): IndexEntry {
  const city = getTimeZoneCity(record.name);
  const countryNames = [record.countryName, ...(COUNTRY_SYNONYMS[record.countryCode] ?? [])];
  const zoneNames = [record.name, ...record.group];
  const createTerm = (text: string, priority: number) => ({
    normalizedText: normalizeText(text),
    priority,
  });
  return {
    option: { timeZone: record.name, city, country: record.countryName },
    terms: [
      createTerm(city, 0),
      ...countryNames.map((name) => createTerm(name, 1)),
      ...record.mainCities.map((name) => ({ ...createTerm(name, 2), city: name })),
      ...[record.alternativeName, record.abbreviation, ...zoneNames].map((name) =>
        createTerm(name, 3),
      ),
    ],
    prominence: record.mainCities.length * 100 + record.group.length,
  };
}

/** Lists `leadingTimeZones` first, also those that the data set lacks, and the rest by city. */
export function buildTimeZoneIndex(leadingTimeZones: readonly string[]): TimeZoneIndex {
  // Required here rather than imported, so that the data is not evaluated when the app starts.
  const records: ZoneRecord[] = require('@vvo/tzdb/raw-time-zones.json');
  const allRecords = [...records, UTC_RECORD];
  const leadingNames = [...new Set(leadingTimeZones.map(getCurrentTimeZoneName))];

  const leadingEntries = leadingNames.map((name) => {
    const record =
      allRecords.find((candidate) => candidate.name === name) ??
      allRecords.find(({ group }) => group.includes(name));
    if (record?.name === name) return createIndexEntry(record);
    const { countryName = name, countryCode = '' } = record ?? {};
    const emptyRecord = { alternativeName: '', abbreviation: '', group: [], mainCities: [] };
    return createIndexEntry({ ...emptyRecord, name, countryName, countryCode });
  });
  const otherEntries = allRecords
    .filter(({ name }) => !leadingNames.includes(name))
    .map(createIndexEntry)
    .sort((first, second) => compareStrings(first.option.city, second.option.city));
  return [...leadingEntries, ...otherEntries];
}

const PRIORITY_COUNT = 4;
const SCATTERED_MATCH_RANK = 3 * PRIORITY_COUNT;

/** Lower is better: the whole term, then its start, then the start of a later word. */
function getTermRank({ normalizedText, priority }: SearchTerm, query: string): number {
  if (normalizedText === query) return priority;
  if (normalizedText.startsWith(query)) return PRIORITY_COUNT + priority;
  return normalizedText.includes(` ${query}`) ? 2 * PRIORITY_COUNT + priority : Infinity;
}

function matchEntry({ option, terms, prominence }: IndexEntry, query: string) {
  let match = { option, prominence, rank: Infinity };
  for (const term of terms) {
    const rank = getTermRank(term, query);
    if (rank < match.rank) {
      match = { option: { ...option, city: term.city ?? option.city }, prominence, rank };
    }
  }
  if (match.rank < Infinity) return match;
  // The words can belong to different terms, as in "perth australia".
  const hasEveryWord = query
    .split(' ')
    .every((word) => terms.some((term) => getTermRank(term, word) < Infinity));
  return hasEveryWord ? { ...match, rank: SCATTERED_MATCH_RANK } : null;
}

/** Ignores case, accents and punctuation. An empty `query` returns every zone in index order. */
export function searchTimeZones(index: TimeZoneIndex, query: string): TimeZoneOption[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return index.map(({ option }) => option);
  return index
    .flatMap((entry) => matchEntry(entry, normalizedQuery) ?? [])
    .sort((first, second) => first.rank - second.rank || second.prominence - first.prominence)
    .map(({ option }) => option);
}
