/** The page size, already swapped for landscape, and the margin of each edge, in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export type PaperName = 'A4' | 'Letter';

/** The regions whose default paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const PAPER_SIZES: Record<PaperName, { shortEdge: number; longEdge: number }> = {
  A4: { shortEdge: 595, longEdge: 842 },
  Letter: { shortEdge: 612, longEdge: 792 },
};

/** About 10 mm, which clears the unprintable edge of home printers. */
const PAGE_MARGIN = 28;

export function getPaperName(regionCode: string | null): PaperName {
  return LETTER_REGION_CODES.includes(regionCode?.toUpperCase() ?? '') ? 'Letter' : 'A4';
}

/** The monthly PDF is landscape and the availability PDF is portrait. */
export function getPageLayout(
  regionCode: string | null,
  orientation: 'portrait' | 'landscape',
): PageLayout {
  const { shortEdge, longEdge } = PAPER_SIZES[getPaperName(regionCode)];
  return orientation === 'portrait'
    ? { width: shortEdge, height: longEdge, margin: PAGE_MARGIN }
    : { width: longEdge, height: shortEdge, margin: PAGE_MARGIN };
}

export function getPrintableSize({ width, height, margin }: PageLayout) {
  return { width: width - 2 * margin, height: height - 2 * margin };
}
