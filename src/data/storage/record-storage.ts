import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import type { KeyValueStore } from '../../domain/platform/storage';
import { getRouterPrefix } from '../../domain/routers/router';
import { parseRecord, serializeRecord, type RecordDefinition } from './record';

type ReadonlyStore<T> = Omit<StoreApi<T>, 'setState'>;

/** A zustand store whose state is one stored record. */
export interface RecordStore<T> extends ReadonlyStore<T> {
  /**
   * Updates run in order. When the write fails, user data keeps its state and the update rejects.
   * A cache takes the new state anyway, and its next update repeats the write.
   */
  update(getNextValue: (current: T) => T): Promise<void>;
  /** True while the state is the initial value because the stored user data could not be read. */
  isCorrupt(): boolean;
}

/** All stored records. They are read once at start-up, and each is parsed on first use. */
export class RecordStorage {
  /** The keys of user data that could not be read. */
  readonly corruptKeys = createStore<string[]>(() => []);
  private readonly stores = new Map<string, unknown>();
  private readonly runningWrites = new Set<Promise<void>>();
  private readonly removedPrefixes: string[] = [];

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly unparsedTexts: Map<string, string | null>,
  ) {}

  static async load(keyValueStore: KeyValueStore): Promise<RecordStorage> {
    return new RecordStorage(keyValueStore, new Map(Object.entries(await keyValueStore.readAll())));
  }

  /** Returns the store of an app-wide record, or with `routerId` that of one router. */
  getStore<T>(definition: RecordDefinition<T>, routerId?: string): RecordStore<T> {
    const key = (routerId ? getRouterPrefix(routerId) : '') + definition.name;
    if (!this.stores.has(key)) {
      this.stores.set(key, this.createRecordStore(definition, key));
    }
    return this.stores.get(key) as RecordStore<T>;
  }

  /** Returns the keys of the stored records, and of those that this process has opened. */
  listKeys(): string[] {
    return [...this.unparsedTexts.keys(), ...this.stores.keys()];
  }

  /** Removes a router's records, and discards later writes, such as those of a late reply. */
  async removeRouterRecords(routerId: string): Promise<void> {
    const prefix = getRouterPrefix(routerId);
    this.removedPrefixes.push(prefix);
    await Promise.allSettled(this.runningWrites);
    const keys = Object.keys(await this.keyValueStore.readAll());
    await this.keyValueStore.remove(keys.filter(key => key.startsWith(prefix)));
  }

  private createRecordStore<T>(definition: RecordDefinition<T>, key: string): RecordStore<T> {
    const text = this.unparsedTexts.get(key);
    this.unparsedTexts.delete(key);
    const storedValue = text ? parseRecord(definition, text) : undefined;
    let corruptText =
      storedValue === undefined && definition.kind === 'userData' ? text : undefined;
    if (corruptText) {
      // Deferred, because the first use of a store can be during a render.
      void Promise.resolve().then(() => this.corruptKeys.setState(keys => [...keys, key], true));
    }

    const { setState, ...store } = createStore<T>(() => storedValue ?? definition.initialValue);
    const runInOrder = pLimit(1);
    let isStateStored = true;
    return {
      ...store,
      isCorrupt: () => Boolean(corruptText),
      update: getNextValue =>
        runInOrder(async () => {
          const nextValue = getNextValue(store.getState());
          if (nextValue === store.getState() && isStateStored) {
            return;
          }
          if (corruptText) {
            await this.write(`${key}.corrupt-${Date.now()}`, corruptText);
            corruptText = undefined;
          }
          try {
            await this.write(key, serializeRecord(definition, nextValue));
            isStateStored = true;
          } catch (error) {
            if (definition.kind === 'userData') {
              throw error;
            }
            isStateStored = false;
          }
          setState(nextValue, true);
        }),
    };
  }

  private async write(key: string, text: string): Promise<void> {
    if (this.removedPrefixes.some(prefix => key.startsWith(prefix))) {
      return;
    }
    const write = this.keyValueStore.write(key, text);
    this.runningWrites.add(write);
    try {
      await write;
    } catch {
      throw new AppError('storageFailed', `Record ${key} could not be written`);
    } finally {
      this.runningWrites.delete(write);
    }
  }
}
