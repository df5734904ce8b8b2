// The widget library calls these components as plain functions. They can use no hook and no
// fragment, and must not return null.
import type { PropsWithChildren } from 'react';
import {
  FlexWidget,
  ListWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetContent, WidgetCounter, WidgetSize } from '../../domain/widgets/widget-content';
import { DARK_THEME, LIGHT_THEME, RADIUS, SPACING, type Theme } from '../constants/theme';
import { createLinkProps } from './click-props';
import { FILL_COLUMN, FULL_ROW, GROW } from './widget-styles';
import { StatusLine, WidgetIcon, WidgetText } from './WidgetParts';
import { hasRoomForBadges, ShortTile, TallTile, TileRow } from './WidgetTiles';

const MIN_TALL_TILE_HEIGHT = 190;
const MIN_SHORT_TILE_HEIGHT = 140;
const MIN_STACKED_COUNTERS_HEIGHT = 96;

const CARD_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADIUS.xl,
} as const;
const MESSAGE_STYLE = { ...FILL_COLUMN, justifyContent: 'center', padding: SPACING.gap } as const;

interface WidgetLayoutProps {
  content: WidgetContent;
  size: WidgetSize;
  theme: Theme;
}

function Card({ color, children }: PropsWithChildren<{ color: string }>) {
  return (
    <FlexWidget style={{ ...CARD_STYLE, backgroundColor: color as HexColor }}>
      {children}
    </FlexWidget>
  );
}

function Counter({
  counter: { countText, label, url },
  color,
}: {
  counter: WidgetCounter;
  color: string;
}) {
  return (
    <FlexWidget
      {...createLinkProps(url, `${label}: ${countText}`)}
      style={{ ...GROW, paddingLeft: SPACING.md }}
    >
      <WidgetText text={countText} variant="heading" color={color} />
      <WidgetText text={label} variant="caption" color={color} />
    </FlexWidget>
  );
}

function CountersCard({
  content,
  size,
  theme,
}: WidgetLayoutProps & { content: { layout: 'counters' } }) {
  const isStacked = size.height >= MIN_STACKED_COUNTERS_HEIGHT;
  // The card is dark blue in both themes.
  const colors = { secondaryText: theme.onHero, warning: DARK_THEME.warning };
  const statusLine = <StatusLine status={content.status} colors={colors} />;
  return (
    <Card color={theme.hero}>
      <FlexWidget style={{ ...FULL_ROW, ...GROW, ...(isStacked && { paddingTop: SPACING.sm }) }}>
        {content.counters.map(counter => (
          <Counter key={counter.url} counter={counter} color={theme.onHero} />
        ))}
        {!isStacked && <FlexWidget style={GROW}>{statusLine}</FlexWidget>}
      </FlexWidget>
      {isStacked && statusLine}
    </Card>
  );
}

function selectTileLayout({ height }: WidgetSize) {
  if (height >= MIN_TALL_TILE_HEIGHT) {
    return TallTile;
  }
  return height >= MIN_SHORT_TILE_HEIGHT ? ShortTile : TileRow;
}

export function WidgetLayout({ content, size, theme }: WidgetLayoutProps) {
  switch (content.layout) {
    case 'tile': {
      const Tile = selectTileLayout(size);
      return (
        <Card color={theme.surface}>
          <Tile
            tile={content.tile}
            hasBadge={hasRoomForBadges([content.tile], size)}
            theme={theme}
          />
          <StatusLine status={content.status} colors={theme} />
        </Card>
      );
    }
    case 'list':
      return (
        <Card color={theme.surface}>
          <FlexWidget style={{ ...FILL_COLUMN, paddingTop: SPACING.xs }}>
            <ListWidget>
              {content.tiles.map((tile, index) => (
                <TileRow
                  key={index}
                  tile={tile}
                  hasBadge={hasRoomForBadges(content.tiles, size)}
                  theme={theme}
                />
              ))}
            </ListWidget>
          </FlexWidget>
          <StatusLine status={content.status} colors={theme} />
        </Card>
      );
    case 'counters':
      return <CountersCard content={content} size={size} theme={theme} />;
    case 'message':
      return (
        <Card color={theme.surface}>
          <FlexWidget
            clickAction="OPEN_APP"
            accessibilityLabel={`${content.title}. ${content.message}`}
            style={MESSAGE_STYLE}
          >
            <WidgetIcon name="widgets" size={24} color={theme.primary} />
            <WidgetText
              text={content.title}
              variant="bodyMedium"
              color={theme.text}
              maxLineCount={2}
            />
            <WidgetText
              text={content.message}
              variant="detail"
              color={theme.secondaryText}
              maxLineCount={5}
            />
          </FlexWidget>
        </Card>
      );
  }
}

/** The launcher shows the drawing that matches the system's theme. */
export function renderWidget(content: WidgetContent, size: WidgetSize): WidgetRepresentation {
  return {
    light: <WidgetLayout content={content} size={size} theme={LIGHT_THEME} />,
    dark: <WidgetLayout content={content} size={size} theme={DARK_THEME} />,
  };
}
