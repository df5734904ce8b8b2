import { deliveryLogSchema, type DeliveryLog } from '../../domain/notifications/delivery-log';
import type { RecordStorage, RecordStore } from '../storage/record-storage';

/** A cache: after a corrupt log, the next sync counts as the first one. */
export function getDeliveryLogStore(
  storage: RecordStorage,
  routerId: string,
): RecordStore<DeliveryLog> {
  return storage.getStore<DeliveryLog>(
    { name: 'delivery-log', kind: 'cache', schema: deliveryLogSchema, initialValue: {} },
    routerId,
  );
}
