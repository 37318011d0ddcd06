import type { Edit } from './edit';
import type { Home, StoredSetting } from './types';

/** A named JSON value in the database. Each subject declares its own beside its rules. */
export type Setting<Value> = {
  id: string;
  scope: StoredSetting['scope'];
  fallback: Value;
  /** The photos, scans and kept files that a value needs. */
  fileIds?: (value: Value) => readonly string[];
};

export function readSetting<Value>(home: Pick<Home, 'settings'>, setting: Setting<Value>): Value {
  const stored = home.settings.get(setting.id);
  // A setting that came in a backup must not pose as one of this device's, such as the gate.
  return stored?.scope === setting.scope ? (stored.value as Value) : setting.fallback;
}

export function writeSetting<Value>(edit: Edit, setting: Setting<Value>, value: Value): void {
  const { id, scope, fileIds } = setting;
  edit.put('settings', { id, scope, value, fileIds: fileIds?.(value) ?? [] });
}

/** Grows by one with each commit that changes anything a backup holds. */
export const revisionSetting: Setting<number> = { id: 'revision', scope: 'device', fallback: 0 };
