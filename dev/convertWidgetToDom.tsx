import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

function convertSize(size: number | string | undefined) {
  return size === 'match_parent' ? '100%' : size;
}

/** Approximates a LinearLayout, in which only a child with a weight grows or shrinks. */
function DomFlex({ style = {}, children }: FlexWidgetProps) {
  const domStyle: CSSProperties = {
    display: 'flex',
    boxSizing: 'border-box',
    flex: style.flex ? `${style.flex} 1 auto` : 'none',
    flexDirection: style.flexDirection ?? 'column',
    alignItems: style.alignItems ?? 'flex-start',
    justifyContent: style.justifyContent,
    gap: style.flexGap,
    width: convertSize(style.width),
    height: convertSize(style.height),
    minWidth: 0,
    maxWidth: '100%',
    padding: style.padding,
    borderRadius: style.borderRadius,
    backgroundColor: style.backgroundColor,
  };
  return <div style={domStyle}>{Children.map(children, convertWidgetToDom)}</div>;
}

function DomText({ text, maxLines, style = {} }: TextWidgetProps) {
  const lineStyle: CSSProperties =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: maxLines };
  const domStyle: CSSProperties = {
    flex: 'none',
    maxWidth: '100%',
    overflow: 'hidden',
    // A TextView adds font padding, and Roboto is narrower than the preview's typeface.
    lineHeight: 1.3,
    letterSpacing: '-0.03em',
    fontSize: style.fontSize,
    fontWeight: style.fontWeight,
    color: style.color,
  };
  return <span style={{ ...domStyle, ...lineStyle }}>{text}</span>;
}

function DomSvg({ svg, style = {} }: SvgWidgetProps) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img alt="" src={source} width={style.width} height={style.height} />;
}

/** Maps a react-native-android-widget element to DOM, so that the preview draws the real layout. */
export function convertWidgetToDom(node: ReactNode): ReactNode {
  if (!isValidElement(node)) return null;
  if (node.type === FlexWidget) return <DomFlex {...(node.props as FlexWidgetProps)} />;
  if (node.type === TextWidget) return <DomText {...(node.props as TextWidgetProps)} />;
  if (node.type === SvgWidget) return <DomSvg {...(node.props as SvgWidgetProps)} />;
  const renderComponent = node.type as (props: unknown) => ReactNode;
  return convertWidgetToDom(renderComponent(node.props));
}
