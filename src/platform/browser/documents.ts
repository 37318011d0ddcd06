import type { Documents } from '../../core/capabilities/files';
import { ok, refuse } from '../../core/outcome';
import { pickFiles } from './filePicker';

const accepted = {
  list: '.csv,.tsv,.txt,.xlsx,.xls,.ods,.zip,text/csv,text/plain',
  scan: '.json,application/json',
  backup: '.zip,application/zip',
};

export const documents: Documents = {
  async pick(kind) {
    const [file] = await pickFiles({ accept: accepted[kind] });
    if (!file) return refuse('cancelled');
    return ok({
      name: file.name,
      size: file.size,
      read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
      async release() {},
    });
  },
};
