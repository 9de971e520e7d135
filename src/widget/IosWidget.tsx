import { HStack, Image, Spacer, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorScheme } from '../theme/colors';
import type {
  MediumWidgetView,
  SmallWidgetView,
  WidgetHeader,
  WidgetText,
  WidgetTile,
  WidgetView,
} from './buildWidgetView';
import type { WidgetIcon } from './snapshotTypes';

/** A `WidgetView` as JSON for each scheme. Empty while WidgetKit draws its placeholder. */
export type IosWidgetProps = Partial<Record<ColorScheme, string>>;

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * It can use its parameters and the exports of @expo/ui under their own names, and nothing else
 * from this module.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';

  const symbolNames: Record<WidgetIcon, ImageProps['systemName']> = {
    long: 'clock',
    night: 'moon',
    early: 'sunrise',
    day: 'sun.max',
    late: 'sunset',
    off: 'minus',
    unknown: 'questionmark.circle',
    noProfile: 'calendar.badge.plus',
    expired: 'arrow.clockwise',
  };
  // Tinted and clear home screens keep only opacity, so an opaque tile would hide its own text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  // StandBy removes the container background and draws the widget on black.
  const isBackgroundRemoved =
    'showsContainerBackground' in environment && environment.showsContainerBackground === false;
  const isDark = environment.colorScheme === 'dark' || isBackgroundRemoved;
  const viewJson = isDark ? props.dark : props.light;

  function renderText(text: WidgetText, priority = 0) {
    const modifiers = [
      font({ size: text.fontSize, weight: text.fontWeight }),
      monospacedDigit(),
      foregroundStyle(isFullColor ? text.color : '#FFFFFF'),
      lineLimit(text.maxLineCount),
      minimumScaleFactor(0.8),
      layoutPriority(priority),
    ];
    return <Text modifiers={modifiers}>{text.text}</Text>;
  }

  function renderIcon(tile: WidgetTile, size: number) {
    const color = isFullColor ? tile.color : '#FFFFFF';
    return (
      <Image
        systemName={symbolNames[tile.icon]}
        color={color}
        modifiers={[font({ size, weight: 'medium' }), frame({ height: size + 3 })]}
      />
    );
  }

  function getTileBackground(tile: WidgetTile) {
    if (isFullColor) return background(tile.backgroundColor);
    return background(tile.icon === 'off' || tile.icon === 'unknown' ? '#FFFFFF14' : '#FFFFFF47');
  }

  function renderHeader(header: WidgetHeader) {
    return (
      <HStack spacing={3}>
        {renderText(header.name)}
        {renderText(header.date, 1)}
      </HStack>
    );
  }

  function renderSmall(small: SmallWidgetView) {
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={0}>
          {small.header ? renderHeader(small.header) : renderIcon(small, 22)}
          <Spacer minLength={4} />
          {small.header && small.icon !== 'off' ? renderIcon(small, 15) : null}
        </HStack>
        <Spacer minLength={0} />
        {small.lines.map((line) => renderText(line))}
      </VStack>
    );
  }

  function renderMedium(medium: MediumWidgetView) {
    const tileShape = clipShape('roundedRectangle', 11);
    const badgeFrame = frame({ width: 38, height: 38 });
    const dayFrame = frame({ maxWidth: Infinity, maxHeight: 58 });
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack alignment="top" spacing={10} modifiers={[layoutPriority(1)]}>
          <VStack modifiers={[badgeFrame, getTileBackground(medium.badge), tileShape]}>
            {renderIcon(medium.badge, 17)}
          </VStack>
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={0}>
              {renderText(medium.headline)}
              <Spacer minLength={8} />
              {renderHeader(medium.header)}
            </HStack>
            {renderText(medium.summary)}
          </VStack>
        </HStack>
        <Spacer minLength={6} />
        <HStack spacing={4} modifiers={[layoutPriority(1)]}>
          {medium.week.map((day) => (
            <VStack
              key={day.weekday.text}
              spacing={3}
              modifiers={[dayFrame, getTileBackground(day), tileShape]}
            >
              {renderText(day.weekday)}
              {renderIcon(day, 12)}
            </VStack>
          ))}
        </HStack>
      </VStack>
    );
  }

  if (!viewJson) {
    return (
      <VStack modifiers={[containerBackground('#80808033', 'widget')]}>
        <Spacer />
      </VStack>
    );
  }

  const view: WidgetView = JSON.parse(viewJson);
  const medium = environment.widgetFamily === 'systemMedium' ? view.medium : undefined;
  const backgroundColor = (medium ?? view.small).backgroundColor;
  // iOS 16 has neither content margins nor container backgrounds.
  const containerModifiers = environment.widgetContentMargins
    ? [containerBackground(backgroundColor, 'widget')]
    : [padding({ all: 16 }), background(backgroundColor)];
  const rootModifiers = [
    widgetURL(view.url),
    accessibilityElement('ignore'),
    accessibilityLabel(view.accessibilityLabel),
  ];
  return (
    <VStack modifiers={rootModifiers.concat(containerModifiers)}>
      {medium ? renderMedium(medium) : renderSmall(view.small)}
    </VStack>
  );
}
