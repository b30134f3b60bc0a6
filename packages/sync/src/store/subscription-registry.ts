import { groupBy } from '@all-one/domain/arrays';
import type { Mutex } from 'async-mutex';
import type { Observer, Unsubscribe } from './data-store';
import type { ChangedRows, LiveQuery } from './live-queries';
import type { RecordRow } from './record-storage';

interface Subscription {
  collection: string;
  applyChanges(changedRows: ChangedRows): Promise<void>;
}

export class SubscriptionRegistry {
  private readonly subscriptions = new Set<Subscription>();

  constructor(private readonly mutex: Mutex) {}

  addSubscription<Value>(
    collection: string,
    liveQuery: LiveQuery<Value>,
    observer: Observer<Value>,
  ): Unsubscribe {
    let currentValue: Value | undefined;

    // A failure goes to this observer only, because the write that caused the update has committed.
    const emitValue = async (readValue: () => Promise<Value>): Promise<void> => {
      if (!this.subscriptions.has(subscription)) return;
      try {
        const value = await readValue();
        if (value === currentValue || !this.subscriptions.has(subscription)) return;
        currentValue = value;
        observer.onChange(value);
      } catch (error) {
        observer.onError(error);
      }
    };

    const subscription: Subscription = {
      collection,
      async applyChanges(changedRows) {
        const value = currentValue;
        if (value !== undefined) await emitValue(() => liveQuery.updateValue(value, changedRows));
      },
    };

    this.subscriptions.add(subscription);
    void this.mutex.runExclusive(() => emitValue(() => liveQuery.loadValue()));
    return () => this.subscriptions.delete(subscription);
  }

  /** The caller holds the mutex and has committed `rows`. */
  async publishRows(rows: readonly RecordRow[]): Promise<void> {
    for (const [collection, collectionRows] of groupBy(rows, (row) => row.collection)) {
      const subscriptions = [...this.subscriptions].filter(
        (subscription) => subscription.collection === collection,
      );
      if (subscriptions.length === 0) continue;
      const changedRows = new Map(collectionRows.map((row) => [row.id, row]));
      for (const subscription of subscriptions) await subscription.applyChanges(changedRows);
    }
  }
}
