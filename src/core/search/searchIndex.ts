// The home's items by word and by meaning. It is built from `Home`, which never holds a code.
import { groupBy } from '../groupBy';
import type { Change } from '../home/edit';
import { containersOf } from '../home/places';
import type { Category, Home, Item, Pin } from '../home/types';
import {
  earlierField,
  fieldCount,
  HomeWords,
  noteField,
  placeField,
  slotOf,
  type Word,
} from './homeWords';
import type { Concept } from './lexicon';
import { meaningOfName, type Link } from './nameMeaning';

export type Entry = {
  item: Item;
  /** The words of the name, then those of "Also called". */
  names: readonly Word[];
  nameLength: number;
  /** The words of the other fields, by field. */
  fields: readonly (readonly Word[])[];
  links: readonly Link[];
};

/** The items that have one concept, as two lists in step. */
type Holders = { slots: number[]; links: Link[] };

export class SearchIndex {
  readonly words = new HomeWords();
  /** An item keeps its slot here until it changes. Freed slots are used again. */
  readonly entries: (Entry | undefined)[] = [];
  readonly holders = new Map<Concept, Holders>();
  /** For a concept, those in `holders` that are it or a kind of it. */
  readonly kinds = new Map<Concept, Concept[]>();
  readonly byCategory = new Map<Category, Set<number>>();
  private readonly slots = new Map<string, number>();
  private readonly freeSlots: number[] = [];

  constructor(private home: Home) {
    this.add(home.items.values());
  }

  /** Indexes again only the items whose words the change could have altered. */
  apply({ before, after, touched }: Pick<Change, 'before' | 'after' | 'touched'>): void {
    this.home = after;
    const ids = new Set(touched.items);
    for (const id of touched.pins) {
      for (const pin of [before.pins.get(id), after.pins.get(id)]) if (pin) ids.add(pin.itemId);
    }
    const rooms = new Set<string | null>(
      touched.rooms.filter((id) => before.rooms.get(id)?.name !== after.rooms.get(id)?.name),
    );
    const containers = new Set(
      touched.items.filter((id) => {
        const [was, is] = [before.items.get(id), after.items.get(id)];
        return was && (was.name !== is?.name || was.containerId !== is.containerId);
      }),
    );
    if (rooms.size > 0 || containers.size > 0) {
      after.items.forEach((item) => {
        const isInside =
          item.containerId !== null &&
          containersOf(after, item).some(({ id }) => containers.has(id));
        if (isInside || rooms.has(item.roomId)) ids.add(item.id);
      });
    }
    if (ids.size === 0) return;
    this.remove(ids);
    this.add([...ids].flatMap((id) => after.items.get(id) ?? []));
  }

  private add(items: Iterable<Item>): void {
    const pins = groupBy(this.home.pins.values(), (pin) => pin.itemId);
    for (const item of items) {
      const slot = this.freeSlots.pop() ?? this.entries.length;
      const entry = this.entryOf(item, pins.get(item.id));
      this.entries[slot] = entry;
      this.slots.set(item.id, slot);
      this.post(entry, slot);
    }
  }

  private entryOf(item: Item, pins: readonly Pin[] | undefined): Entry {
    const { wordsIn } = this.words;
    let names = wordsIn(item.name);
    const nameLength = names.length;
    let links = meaningOfName(item.name, item.category, wordsIn, names);
    if (item.alsoCalled) {
      names = names.concat(wordsIn(item.alsoCalled));
      links = links.concat(meaningOfName(item.alsoCalled, item.category, wordsIn));
    }
    let place = `${this.home.rooms.get(item.roomId ?? '')?.name ?? ''} ${item.whereText}`;
    if (item.containerId) for (const { name } of containersOf(this.home, item)) place += ` ${name}`;
    if (pins) for (const { label } of pins) place += ` ${label}`;
    if (item.lentTo) place += ` lent loaned borrowed ${item.lentTo}`;
    const fields: Word[][] = [];
    fields[placeField] = wordsIn(place);
    fields[noteField] = wordsIn(item.reminder ? `${item.note} ${item.reminder.task}` : item.note);
    if (item.earlierPlaces.length > 0) {
      fields[earlierField] = item.earlierPlaces.flatMap((was) =>
        wordsIn(`${was.roomName} ${was.whereText} ${was.containerName} ${was.lentTo}`),
      );
    }
    return { item, names, nameLength, fields, links };
  }

  private post({ item, names, fields, links }: Entry, slot: number): void {
    for (let index = 0; index < names.length; index++) (names[index] as Word).inNames.push(slot);
    for (let field = 0; field < fields.length; field++) {
      const words = fields[field] as Word[];
      const posting = slot * fieldCount + field;
      for (let index = 0; index < words.length; index++)
        (words[index] as Word).elsewhere.push(posting);
    }
    for (let index = 0; index < links.length; index++) {
      const link = links[index] as Link;
      const holders = this.holders.get(link.concept) ?? this.addConcept(link.concept);
      holders.slots.push(slot);
      holders.links.push(link);
    }
    const sameCategory = this.byCategory.get(item.category);
    if (sameCategory) sameCategory.add(slot);
    else this.byCategory.set(item.category, new Set([slot]));
  }

  private addConcept(concept: Concept): Holders {
    const holders = { slots: [], links: [] };
    this.holders.set(concept, holders);
    concept.ancestors.forEach((_, ancestor) => {
      const kinds = this.kinds.get(ancestor);
      if (kinds) kinds.push(concept);
      else this.kinds.set(ancestor, [concept]);
    });
    return holders;
  }

  /** Each list is filtered once, however many items leave it. */
  private remove(ids: ReadonlySet<string>): void {
    const gone = new Set<number>();
    const words = new Set<Word>();
    const lists = new Set<Holders | undefined>();
    for (const id of ids) {
      const slot = this.slots.get(id) ?? -1;
      const entry = this.entries[slot];
      if (!entry) continue;
      for (const word of entry.names.concat(...entry.fields)) words.add(word);
      for (const { concept } of entry.links) lists.add(this.holders.get(concept));
      this.byCategory.get(entry.item.category)?.delete(slot);
      this.entries[slot] = undefined;
      this.slots.delete(id);
      this.freeSlots.push(slot);
      gone.add(slot);
    }
    for (const word of words) {
      word.inNames = word.inNames.filter((slot) => !gone.has(slot));
      word.elsewhere = word.elsewhere.filter((posting) => !gone.has(slotOf(posting)));
    }
    for (const holders of lists) {
      if (!holders) continue;
      holders.links = holders.links.filter((_, index) => !gone.has(holders.slots[index] as number));
      holders.slots = holders.slots.filter((slot) => !gone.has(slot));
    }
  }
}
