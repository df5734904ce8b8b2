import { FlexWidget, type HexColor } from 'react-native-android-widget';
import type { WidgetSize, WidgetTile } from '../../domain/widgets/widget-content';
import { SPACING, type Theme } from '../constants/theme';
import { createLinkProps } from './click-props';
import { FILL_COLUMN, FULL_ROW, GROW } from './widget-styles';
import { ButtonRow, ControlView, WidgetSwitch } from './WidgetControls';
import { Spacer, WidgetBadge, WidgetText } from './WidgetParts';

const MIN_WIDE_ROW_WIDTH = 320;

const ROW_STYLE = { ...FULL_ROW, height: 60, paddingHorizontal: SPACING.gap, borderBottomWidth: 1 };
const CARD_STYLE = {
  ...FILL_COLUMN,
  paddingTop: SPACING.gap,
  paddingHorizontal: SPACING.gap,
} as const;

interface TileProps {
  tile: WidgetTile;
  theme: Theme;
}

function createTileLinkProps({ url, title, stateText }: WidgetTile) {
  return createLinkProps(url, `${title}, ${stateText}`);
}

function TileTexts({ tile, theme, maxLineCount }: TileProps & { maxLineCount?: number }) {
  return (
    <FlexWidget style={{ paddingHorizontal: SPACING.xs }}>
      <WidgetText
        text={tile.title}
        variant="bodyMedium"
        color={theme.text}
        maxLineCount={maxLineCount}
      />
      <WidgetText
        text={tile.stateText}
        variant="detail"
        color={theme.secondaryText}
        maxLineCount={maxLineCount}
      />
    </FlexWidget>
  );
}

export function ShortTile({ tile, theme }: TileProps) {
  const { control } = tile;
  return (
    <FlexWidget {...createTileLinkProps(tile)} style={CARD_STYLE}>
      <FlexWidget style={GROW}>
        <TileTexts tile={tile} theme={theme} />
      </FlexWidget>
      {control && control.type !== 'switch' ? (
        <ControlView control={control} isStretched theme={theme} />
      ) : (
        <FlexWidget style={FULL_ROW}>
          <WidgetBadge tile={tile} theme={theme} />
          <Spacer />
          {control && <WidgetSwitch control={control} theme={theme} />}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

/** For launchers whose cells are narrow and tall. */
export function TallTile({ tile, theme }: TileProps) {
  const { control } = tile;
  const buttons = control && control.type !== 'switch' && control.buttons;
  const justifyContent = buttons ? 'center' : 'flex-end';
  return (
    <FlexWidget {...createTileLinkProps(tile)} style={CARD_STYLE}>
      <FlexWidget style={FULL_ROW}>
        <WidgetBadge tile={tile} theme={theme} />
        <Spacer />
        {control?.type === 'switch' && <WidgetSwitch control={control} theme={theme} />}
        {control?.type === 'stepper' && (
          <WidgetText text={control.valueText} variant="title" color={theme.text} />
        )}
      </FlexWidget>
      <FlexWidget style={{ ...GROW, justifyContent }}>
        <TileTexts tile={tile} theme={theme} maxLineCount={buttons ? 1 : 2} />
      </FlexWidget>
      {buttons && <ButtonRow buttons={buttons} isStretched theme={theme} />}
    </FlexWidget>
  );
}

/** The rows of one widget all have a badge or all have none, so that their titles align. */
export function hasRoomForBadges(tiles: WidgetTile[], { width }: WidgetSize): boolean {
  const hasButtons = tiles.some(({ control }) => control && control.type !== 'switch');
  return !hasButtons || width >= MIN_WIDE_ROW_WIDTH;
}

export function TileRow({ tile, hasBadge, theme }: TileProps & { hasBadge: boolean }) {
  return (
    <FlexWidget
      {...createTileLinkProps(tile)}
      style={{ ...ROW_STYLE, borderBottomColor: theme.border as HexColor }}
    >
      {hasBadge && <WidgetBadge tile={tile} theme={theme} />}
      <FlexWidget style={{ ...GROW, ...(hasBadge && { marginLeft: SPACING.sm }) }}>
        <TileTexts tile={tile} theme={theme} />
      </FlexWidget>
      {tile.control && <ControlView control={tile.control} theme={theme} />}
    </FlexWidget>
  );
}
