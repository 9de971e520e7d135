import { truncateMiddle } from '../domain/textFormat';
import { COLORS, PALETTES, type ColorScheme } from '../theme/colors';
import { WEEK_DAY_COUNT } from './buildWidgetSnapshot';
import type { WidgetBadge, WidgetContent, WidgetIcon, WidgetSnapshot } from './snapshotTypes';
import { EXPIRED_CONTENT } from './widgetContent';
import { WIDGET_URL } from './widgetIdentifiers';

/** The character counts that fit the width of the small widget at each font size. */
const MAX_LARGE_HEADLINE_LENGTH = 9;
const MAX_MEDIUM_HEADLINE_LINE_LENGTH = 11;
const MAX_LARGE_TIME_LINE_LENGTH = 13;

/** Leaves room for the headline beside the name in the medium widget. */
const MAX_MEDIUM_NAME_LENGTH = 10;

export interface WidgetText {
  text: string;
  /** In points. */
  fontSize: number;
  fontWeight: 'regular' | 'semibold' | 'bold';
  color: string;
  maxLineCount: number;
}

export interface WidgetTile {
  icon: WidgetIcon;
  color: string;
  backgroundColor: string;
}

export interface WidgetHeader {
  name: WidgetText;
  /** Separate from `name`, so that a long name never truncates the date. */
  date: WidgetText;
}

export interface SmallWidgetView extends WidgetTile {
  /** Absent when the content belongs to no date. */
  header?: WidgetHeader;
  lines: WidgetText[];
}

export interface MediumWidgetView {
  backgroundColor: string;
  header: WidgetHeader;
  badge: WidgetTile;
  headline: WidgetText;
  summary: WidgetText;
  week: (WidgetTile & { weekday: WidgetText })[];
}

/** What both platforms' layouts draw. */
export interface WidgetView {
  url: string;
  accessibilityLabel: string;
  small: SmallWidgetView;
  /** Absent when there is no week to show. Both sizes then draw `small`. */
  medium?: MediumWidgetView;
}

function createText(
  text: string,
  fontSize: number,
  fontWeight: WidgetText['fontWeight'],
  color: string,
  maxLineCount = 1,
): WidgetText {
  return { text, fontSize, fontWeight, color, maxLineCount };
}

function createHeader(name: string, date: string, color: string): WidgetHeader {
  return {
    name: createText(name, 13, 'semibold', color),
    date: createText(`· ${date}`, 13, 'semibold', color),
  };
}

function createTile({ icon, paletteName }: WidgetBadge, scheme: ColorScheme): WidgetTile {
  const { secondaryText, background, fill } = COLORS[scheme];
  if (!paletteName) {
    return { icon, color: secondaryText, backgroundColor: scheme === 'light' ? background : fill };
  }
  const { text, tint } = PALETTES[scheme][paletteName];
  return { icon, color: text, backgroundColor: tint };
}

function createHeadline(text: string, color: string, isSplit: boolean): WidgetText {
  if (!isSplit && text.length <= MAX_LARGE_HEADLINE_LENGTH) {
    return createText(text, 26, 'bold', color);
  }
  const lineCount = isSplit ? 1 : 2;
  const fontSize = text.length <= lineCount * MAX_MEDIUM_HEADLINE_LINE_LENGTH ? 19 : 16;
  return createText(text, fontSize, 'bold', color, lineCount);
}

function buildSmallLines(content: WidgetContent, color: string, secondaryColor: string) {
  const { headline, timeLines, footnote } = content;
  const isSplit = timeLines.length > 1;
  const hasLongTimeLine = timeLines.some((line) => line.length > MAX_LARGE_TIME_LINE_LENGTH);
  const lines = [
    createHeadline(headline, color, isSplit),
    ...timeLines.map((line) => createText(line, hasLongTimeLine ? 13 : 15, 'semibold', color)),
  ];
  // Three time lines leave no height for the footnote.
  if (footnote && timeLines.length < 3) {
    lines.push(createText(footnote, 13, 'regular', secondaryColor, isSplit ? 1 : 2));
  }
  return lines;
}

function buildSmallView(content: WidgetContent, scheme: ColorScheme): SmallWidgetView {
  if (content.paletteName) {
    const tile = createTile(content, scheme);
    return { ...tile, lines: buildSmallLines(content, tile.color, tile.color) };
  }
  const { surface, text, secondaryText } = COLORS[scheme];
  const lines = buildSmallLines(content, text, secondaryText);
  return { icon: content.icon, color: secondaryText, backgroundColor: surface, lines };
}

function formatSummary({ timeLines, footnote }: WidgetContent): string {
  return [timeLines.join(', '), footnote].filter(Boolean).join(' · ');
}

function describeContent({ headline, timeLines, footnote }: WidgetContent): string {
  const spokenTimes = timeLines.map((line) => line.replace('–', ' to '));
  return [headline, ...spokenTimes, footnote].filter(Boolean).join(', ');
}

/**
 * Returns the view for `instantUtc`. It asks the user to open the app when `snapshot` is null or
 * does not cover `instantUtc`.
 */
export function buildWidgetView(
  snapshot: WidgetSnapshot | null,
  instantUtc: number,
  scheme: ColorScheme,
): WidgetView {
  const colors = COLORS[scheme];
  const entry = snapshot?.entries.findLast(({ startUtc }) => startUtc <= instantUtc);
  const content = entry?.content ?? EXPIRED_CONTENT;
  const small = buildSmallView(content, scheme);
  const week =
    entry?.dayIndex === undefined
      ? undefined
      : snapshot?.days.slice(entry.dayIndex, entry.dayIndex + WEEK_DAY_COUNT);

  if (!snapshot || !week?.[0]) {
    const accessibilityLabel = describeContent(content);
    return { url: WIDGET_URL, accessibilityLabel, small: { ...small, color: colors.accent } };
  }

  const { profileName } = snapshot;
  const shortName = truncateMiddle(profileName, MAX_MEDIUM_NAME_LENGTH);
  const date = `${week[0].weekday} ${week[0].dayOfMonth}`;
  return {
    url: WIDGET_URL,
    accessibilityLabel: `${profileName}, ${date}, ${describeContent(content)}`,
    small: { ...small, header: createHeader(profileName, date, small.color) },
    medium: {
      backgroundColor: colors.surface,
      header: createHeader(shortName, date, colors.secondaryText),
      badge: createTile(content, scheme),
      headline: createText(content.headline, 17, 'bold', colors.text),
      summary: createText(formatSummary(content), 13, 'regular', colors.secondaryText, 2),
      week: week.map((day) => {
        const tile = createTile(day, scheme);
        return { ...tile, weekday: createText(day.weekday, 11, 'semibold', tile.color) };
      }),
    },
  };
}
