import type { Home } from '../home/types';
import { nameKey } from '../text';
import type { Entry } from './entry';

export type NewRoom = { id: string; name: string; inGuide: boolean };

/** The home's rooms by name, and those that a list would add. */
export class PlannedRooms {
  readonly added: NewRoom[] = [];
  private readonly ids: Map<string, string>;

  constructor(private readonly home: Home) {
    this.ids = new Map([...home.rooms.values()].map(({ id, name }) => [nameKey(name), id]));
  }

  idFor({ room: name, roomInGuide = true }: Entry, currentId?: string | null): string | null {
    if (!name) return null;
    // Putting back a deleted room can leave two of one name.
    if (currentId && this.home.rooms.get(currentId)?.name === name) return currentId;
    const key = nameKey(name);
    const id = this.ids.get(key) ?? crypto.randomUUID();
    if (!this.ids.has(key)) this.added.push({ id, name, inGuide: roomInGuide });
    this.ids.set(key, id);
    return id;
  }
}
