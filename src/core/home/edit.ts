import type { Home, SealedCode, TableName, Tables, Timestamp } from './types';

export type CodeChanges = {
  /** Items whose stored codes are all removed before `put` is written. */
  cleared: readonly string[];
  put: readonly SealedCode[];
};

/** What one commit did. A touched id that `after` lacks was removed. */
export type Change = {
  before: Home;
  after: Home;
  touched: Record<TableName, readonly string[]>;
  codes: CodeChanges;
};

/** A change in the making. Rules write to it; nothing is stored until the store commits it. */
export class Edit {
  /** The home with this edit's writes so far. */
  home: Home;
  private readonly touched: Record<TableName, Set<string>> = {
    rooms: new Set(),
    items: new Set(),
    pins: new Set(),
    deleted: new Set(),
    settings: new Set(),
  };
  private readonly clearedCodes = new Set<string>();
  private readonly newCodes = new Map<string, SealedCode[]>();

  constructor(
    private readonly before: Home,
    readonly now: Timestamp,
  ) {
    this.home = before;
  }

  put<Name extends TableName>(table: Name, record: Tables[Name]): void {
    this.writable(table, record.id).set(record.id, record);
  }

  remove(table: TableName, id: string): void {
    if (this.home[table].has(id)) this.writable(table, id).delete(id);
  }

  /** Replaces the item's code under the same secret. One under another secret stays. */
  putCode(code: SealedCode): void {
    this.newCodes.set(code.itemId, [...(this.newCodes.get(code.itemId) ?? []), code]);
  }

  clearCodes(itemId: string): void {
    this.newCodes.delete(itemId);
    this.clearedCodes.add(itemId);
  }

  toChange(): Change {
    const { rooms, items, pins, deleted, settings } = this.touched;
    return {
      before: this.before,
      after: this.home,
      touched: {
        rooms: [...rooms],
        items: [...items],
        pins: [...pins],
        deleted: [...deleted],
        settings: [...settings],
      },
      codes: { cleared: [...this.clearedCodes], put: [...this.newCodes.values()].flat() },
    };
  }

  /** Copies a table at its first write, so that the home before the edit stays as it was. */
  private writable<Name extends TableName>(table: Name, id: string): Map<string, Tables[Name]> {
    if (this.touched[table].size === 0) {
      this.home = { ...this.home, [table]: new Map<string, unknown>(this.home[table]) };
    }
    this.touched[table].add(id);
    return this.home[table] as Map<string, Tables[Name]>;
  }
}
