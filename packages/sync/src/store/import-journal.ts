import { splitIntoChunks } from '@all-one/domain/arrays';
import type { Timestamp } from '@all-one/domain/dates';
import { formatRecordKey, type RecordKey } from '../protocol';
import type { RecordStorage } from './record-storage';
import type { Write } from './writes';

const SUMMARY_DOCUMENT = 'lastImport';
const UNDO_WRITES_DOCUMENT = 'lastImportUndoWrites';
const UNDONE_KEYS_DOCUMENT = 'undoneImportKeys';
const KEYS_PER_READ = 2000;

export interface ImportSummary {
  fileName: string;
  importedAt: Timestamp;
}

export type ImportConflict = 'existing' | 'deleted';

/**
 * Stores how to undo the last import, and which tombstones are from an undo and not from the user's
 * own deletion. The methods that write run inside the caller's transaction.
 */
export class ImportJournal {
  constructor(private readonly storage: RecordStorage) {}

  readSummary(): Promise<ImportSummary | null> {
    return this.storage.readDocument(SUMMARY_DOCUMENT);
  }

  async findConflicts(keys: readonly RecordKey[]): Promise<Map<string, ImportConflict>> {
    const conflicts = await this.readStates(keys);
    for (const key of await this.readUndoneKeys()) {
      if (conflicts.get(key) === 'deleted') conflicts.delete(key);
    }
    return conflicts;
  }

  /** Returns `writes`, with a `set` in place of each `create` on a tombstone that an undo left. */
  async beginImport(writes: readonly Write[]): Promise<Write[]> {
    const undoneKeys = await this.readUndoneKeys();
    const states = await this.readStates(
      writes.filter((write) => undoneKeys.has(formatRecordKey(write))),
    );
    await this.storage.writeDocument(
      UNDONE_KEYS_DOCUMENT,
      [...undoneKeys].filter((key) => !states.has(key)),
    );
    return writes.map((write) =>
      write.operation === 'create' && states.get(formatRecordKey(write)) === 'deleted'
        ? { ...write, operation: 'set' }
        : write,
    );
  }

  /** An import that changed nothing leaves the previous one undoable. */
  async finishImport(summary: ImportSummary, undoWrites: readonly Write[]): Promise<void> {
    if (undoWrites.length === 0) return;
    await this.storage.writeDocument(SUMMARY_DOCUMENT, summary);
    await this.storage.writeDocument(UNDO_WRITES_DOCUMENT, undoWrites);
  }

  /** Returns the undo writes, except those of records that the user has deleted since. */
  async beginUndo(): Promise<Write[]> {
    const storedWrites = (await this.storage.readDocument<Write[]>(UNDO_WRITES_DOCUMENT)) ?? [];
    const states = await this.readStates(storedWrites);
    const writes = storedWrites.filter(
      (write) => states.get(formatRecordKey(write)) === 'existing',
    );
    const removedKeys = writes
      .filter(({ operation }) => operation === 'remove')
      .map(formatRecordKey);
    await this.storage.writeDocument(UNDONE_KEYS_DOCUMENT, [
      ...(await this.readUndoneKeys()),
      ...removedKeys,
    ]);
    await this.storage.writeDocument(SUMMARY_DOCUMENT, null);
    await this.storage.writeDocument(UNDO_WRITES_DOCUMENT, null);
    return writes;
  }

  private async readUndoneKeys(): Promise<Set<string>> {
    return new Set(await this.storage.readDocument<string[]>(UNDONE_KEYS_DOCUMENT));
  }

  private async readStates(keys: readonly RecordKey[]): Promise<Map<string, ImportConflict>> {
    const states = new Map<string, ImportConflict>();
    for (const chunk of splitIntoChunks(keys, KEYS_PER_READ)) {
      for (const row of await this.storage.readRows(chunk))
        states.set(formatRecordKey(row), row.data ? 'existing' : 'deleted');
    }
    return states;
  }
}
