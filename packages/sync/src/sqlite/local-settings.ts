import type { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { JsonObject } from '../protocol';
import type { Unsubscribe } from '../store';
import type { SqlConnection } from './sql-connection';

export interface LocalSetting<Value> {
  key: string;
  defaultValue: Value;
}

/** Small JSON values that stay on this phone. All are held in memory, so reads are synchronous. */
export interface LocalSettings {
  getValue: <Value>(setting: LocalSetting<Value>) => Value;
  setValue: <Value>(setting: LocalSetting<Value>, value: Value) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export async function loadLocalSettings(
  connection: SqlConnection,
  mutex: Mutex,
): Promise<LocalSettings> {
  const rows = await connection.selectRows<{ key: string; value: string }>(
    'SELECT key, value FROM local_settings',
    [],
  );
  const values = createStore<JsonObject>(() =>
    Object.fromEntries<unknown>(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );

  return {
    getValue: <Value>({ key, defaultValue }: LocalSetting<Value>): Value =>
      (values.getState()[key] as Value | undefined) ?? defaultValue,
    setValue: ({ key }, value) =>
      mutex.runExclusive(async () => {
        await connection.runStatement(
          'INSERT OR REPLACE INTO local_settings (key, value) VALUES (?, ?)',
          [key, JSON.stringify(value)],
        );
        values.setState({ [key]: value });
      }),
    subscribe: values.subscribe,
  };
}
