import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { RADII } from '../theme/metrics';
import { buildIconSvg } from './buildIconSvg';
import {
  buildWidgetView,
  type MediumWidgetView,
  type SmallWidgetView,
  type WidgetHeader,
  type WidgetText,
  type WidgetTile,
  type WidgetView,
} from './buildWidgetView';
import type { WidgetSnapshot } from './snapshotTypes';

// The library calls these components as plain functions, so they use no hooks and no fragments.

/** In density-independent pixels, as the launcher reports it. */
export interface WidgetSize {
  width: number;
  height: number;
}

/** The sizes that the layouts need. In a smaller cell, every dimension shrinks by `scale`. */
const SMALL_SIZE: WidgetSize = { width: 158, height: 158 };
const MEDIUM_SIZE: WidgetSize = { width: 300, height: 150 };
const MIN_MEDIUM_WIDTH = 240;
const MIN_SCALE = 0.7;

const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

function getScale(size: WidgetSize, layoutSize: WidgetSize): number {
  const scale = Math.min(1, size.width / layoutSize.width, size.height / layoutSize.height);
  return Math.max(MIN_SCALE, scale);
}

function Label({ text, scale }: { text: WidgetText; scale: number }) {
  return (
    <TextWidget
      text={text.text}
      maxLines={text.maxLineCount}
      truncate="END"
      // The widget is a bitmap of fixed size, which would clip enlarged text.
      allowFontScaling={false}
      style={{
        fontSize: text.fontSize * scale,
        fontWeight: FONT_WEIGHTS[text.fontWeight],
        color: text.color as HexColor,
      }}
    />
  );
}

function Icon({ tile, size }: { tile: WidgetTile; size: number }) {
  const svg = buildIconSvg(tile.icon, tile.color);
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function Header({ header, scale }: { header: WidgetHeader; scale: number }) {
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: 3 }}>
      <FlexWidget style={{ flex: 1 }}>
        <Label text={header.name} scale={scale} />
      </FlexWidget>
      <Label text={header.date} scale={scale} />
    </FlexWidget>
  );
}

function SmallLayout({ small, scale }: { small: SmallWidgetView; scale: number }) {
  const { header } = small;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 4 }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {header ? <Header header={header} scale={scale} /> : <Icon tile={small} size={26} />}
        </FlexWidget>
        {header && small.icon !== 'off' && <Icon tile={small} size={18 * scale} />}
      </FlexWidget>
      <FlexWidget style={{ height: 0, flex: 1 }} />
      {small.lines.map((line, index) => (
        <Label key={index} text={line} scale={scale} />
      ))}
    </FlexWidget>
  );
}

function getTileStyle({ backgroundColor }: WidgetTile, scale: number) {
  return {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell * scale,
    backgroundColor: backgroundColor as HexColor,
  } as const;
}

function MediumLayout({ medium, scale }: { medium: MediumWidgetView; scale: number }) {
  const badgeSize = 38 * scale;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 10 * scale }}>
        <FlexWidget
          style={{ ...getTileStyle(medium.badge, scale), width: badgeSize, height: badgeSize }}
        >
          <Icon tile={medium.badge} size={19 * scale} />
        </FlexWidget>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <FlexWidget
            style={{
              width: 'match_parent',
              flexDirection: 'row',
              alignItems: 'center',
              flexGap: 8,
            }}
          >
            <FlexWidget style={{ width: 0, flex: 1 }}>
              <Label text={medium.headline} scale={scale} />
            </FlexWidget>
            <Header header={medium.header} scale={scale} />
          </FlexWidget>
          <Label text={medium.summary} scale={scale} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ height: 0, flex: 1 }} />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 4 }}>
        {medium.week.map((day) => (
          <FlexWidget
            key={day.weekday.text}
            style={{
              ...getTileStyle(day, scale),
              width: 0,
              flex: 1,
              height: 56 * scale,
              flexGap: 3,
            }}
          >
            <Label text={day.weekday} scale={scale} />
            <Icon tile={day} size={14 * scale} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidWidget({ view, size }: { view: WidgetView; size: WidgetSize }) {
  const medium = size.width >= MIN_MEDIUM_WIDTH ? view.medium : undefined;
  const scale = getScale(size, medium ? MEDIUM_SIZE : SMALL_SIZE);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={view.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14 * scale,
        borderRadius: 22,
        backgroundColor: (medium ?? view.small).backgroundColor as HexColor,
      }}
    >
      {medium ? (
        <MediumLayout medium={medium} scale={scale} />
      ) : (
        <SmallLayout small={view.small} scale={scale} />
      )}
    </FlexWidget>
  );
}

/** Returns both colour schemes, between which the launcher switches without running the app. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot | null,
  instantUtc: number,
  size: WidgetSize,
) {
  return {
    light: <AndroidWidget view={buildWidgetView(snapshot, instantUtc, 'light')} size={size} />,
    dark: <AndroidWidget view={buildWidgetView(snapshot, instantUtc, 'dark')} size={size} />,
  };
}
