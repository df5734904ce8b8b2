import { z } from 'zod';

export const WIDGET_KINDS = ['device', 'deviceList', 'calls', 'switch'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** A widget on the home screen. The system assigns `id`. */
export interface Widget {
  id: number;
  kind: WidgetKind;
}

/** `title` names an item that the router no longer lists. */
const itemSchema = z.object({ title: z.string() });

export const widgetItemSchema = z.discriminatedUnion('type', [
  itemSchema.extend({ type: z.literal('device'), ain: z.string() }),
  itemSchema.extend({ type: z.literal('guestWifi') }),
  itemSchema.extend({ type: z.literal('machine'), index: z.number() }),
  itemSchema.extend({ type: z.literal('diversion'), id: z.number(), signature: z.string() }),
]);

/** A smart home device or a switch of the router. */
export type WidgetItem = z.infer<typeof widgetItemSchema>;
export type SwitchItem = Exclude<WidgetItem, { type: 'device' }>;

export interface WidgetConfig {
  routerId: string;
  /** Empty for the calls widget. */
  items: WidgetItem[];
}

/** `itemIndex` refers to the widget's configuration, so a tap can reach no other item. */
const itemTapSchema = z.object({ itemIndex: z.int().min(0) });

/** A tap carries the resulting value, not a step, so a repeated delivery changes nothing more. */
export const widgetTapSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refresh') }),
  itemTapSchema.extend({ type: z.literal('switch'), on: z.boolean() }),
  itemTapSchema.extend({ type: z.literal('target'), target: z.number() }),
  itemTapSchema.extend({ type: z.literal('move'), direction: z.enum(['up', 'stop', 'down']) }),
]);

export type WidgetTap = z.infer<typeof widgetTapSchema>;

export type WidgetEvent =
  { type: 'update' | 'resize' | 'delete' } | { type: 'tap'; tap: WidgetTap };

export function getItemKey(item: WidgetItem): string {
  switch (item.type) {
    case 'device':
      return `device/${item.ain}`;
    case 'guestWifi':
      return 'guestWifi';
    case 'machine':
      return `machine/${item.index}`;
    case 'diversion':
      return `diversion/${item.id}/${item.signature}`;
  }
}
