import type { BlindDirection } from '../smart-home/device-command';
import type { SmartDevice } from '../smart-home/smart-device';
import type { SwitchItem, WidgetTap } from './widget';

export interface WidgetButton {
  symbol: 'decrease' | 'increase' | BlindDirection;
  /** The accessible name. */
  label: string;
  /** Undefined while the button is disabled. */
  tap: WidgetTap | undefined;
}

export type WidgetControl =
  | { type: 'switch'; isOn: boolean; label: string; tap: WidgetTap }
  | { type: 'stepper'; valueText: string; buttons: [WidgetButton, WidgetButton] }
  | { type: 'buttons'; buttons: WidgetButton[] };

/** One device or switch, as a whole widget or as a row of the list. */
export interface WidgetTile {
  title: string;
  stateText: string;
  /** Selects the icon and its tone. */
  subject:
    | Pick<SmartDevice, 'kind' | 'present' | 'on' | 'valveMode' | 'detection'>
    | { kind: SwitchItem['type'] | 'missing'; on: boolean };
  /** What a tap outside the control opens. */
  url: string;
  control?: WidgetControl;
}

export interface WidgetCounter {
  countText: string;
  label: string;
  url: string;
}

/** The last line of a widget. A tap on it refreshes the data. */
export interface WidgetStatus {
  /** The time of the data, and the router's name if there are several. */
  timeText: string;
  /** A running tap or a problem. */
  notice?: { text: string; isProblem: boolean };
  refreshLabel: string;
}

/** Other apps can read a drawn widget, so its content never holds a caller's name or number. */
export type WidgetContent =
  | { layout: 'tile'; tile: WidgetTile; status: WidgetStatus }
  | { layout: 'list'; tiles: WidgetTile[]; status: WidgetStatus }
  | { layout: 'counters'; counters: WidgetCounter[]; status: WidgetStatus }
  | { layout: 'message'; title: string; message: string };

/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}
