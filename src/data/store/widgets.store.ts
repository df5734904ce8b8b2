import { z } from 'zod';
import { widgetItemSchema, type WidgetItem } from '../../domain/widgets/widget';
import type { RecordDefinition } from '../storage/record';
import type { RecordStorage } from '../storage/record-storage';

const ITEMS_RECORD: RecordDefinition<Record<string, WidgetItem[]>> = {
  name: 'widgets',
  kind: 'userData',
  schema: z.record(z.string(), z.array(widgetItemSchema)),
  initialValue: {},
};

const FETCH_TIMES_RECORD: RecordDefinition<Record<string, number>> = {
  name: 'widget-fetch-times',
  kind: 'cache',
  schema: z.record(z.string(), z.number()),
  initialValue: {},
};

/** The items of each widget that shows this router, by widget id. */
export function getWidgetItemsStore(storage: RecordStorage, routerId: string) {
  return storage.getStore(ITEMS_RECORD, routerId);
}

/** When each resource was last fetched, in Unix milliseconds. A cache records only its last change. */
export function getFetchTimesStore(storage: RecordStorage, routerId: string) {
  return storage.getStore(FETCH_TIMES_RECORD, routerId);
}
