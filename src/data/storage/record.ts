import { z, type ZodType } from 'zod';
import { parseJson } from '../json';

export interface RecordDefinition<T> {
  name: string;
  /** A corrupt `cache` is fetched again. Corrupt `userData` is reported and kept as a backup. */
  kind: 'cache' | 'userData';
  schema: ZodType<T>;
  initialValue: T;
  /** Entry 0 upgrades format version 1 to 2, entry 1 upgrades 2 to 3, and so on. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getFormatVersion<T>({ migrations = [] }: RecordDefinition<T>): number {
  return migrations.length + 1;
}

export function serializeRecord<T>(definition: RecordDefinition<T>, data: T): string {
  return JSON.stringify({ version: getFormatVersion(definition), data });
}

/** Returns undefined for a corrupt record, and for one that a newer release wrote. */
export function parseRecord<T>(definition: RecordDefinition<T>, text: string): T | undefined {
  const recordSchema = envelopeSchema
    .refine(({ version }) => version <= getFormatVersion(definition))
    .transform(({ version, data }) =>
      (definition.migrations ?? [])
        .slice(version - 1)
        .reduce((value, migrate) => migrate(value), data),
    )
    .pipe(definition.schema);
  return parseJson(text, recordSchema);
}
