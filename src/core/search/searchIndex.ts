// The home's items by word and by meaning. It is built from `Home`, which never holds a code.
import { groupBy } from '../groupBy';
import type { Change } from '../home/edit';
import { containersOf } from '../home/places';
import type { Category, Home, Item, Pin } from '../home/types';
import { earlierField, fieldCount, HomeWords, slotOf, type Word } from './homeWords';
import type { Concept } from './lexicon';
import { meaningOfName, type Link } from './nameMeaning';

export type Entry = {
  item: Item;
  /** The words of the name, then those of "Also called". */
  names: readonly Word[];
  nameLength: number;
  /** The words of the other fields, by field: place, note, then earlier places. */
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
    this.add([...home.items.values()]);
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

  private add(items: readonly Item[]): void {
    const pins = groupBy(this.home.pins.values(), (pin) => pin.itemId);
    for (let index = 0; index < items.length; index++) {
      const item = items[index] as Item;
      const slot = this.freeSlots.pop() ?? this.entries.length;
      const entry = this.entryOf(item, pins.get(item.id));
      this.entries[slot] = entry;
      this.slots.set(item.id, slot);
      this.post(entry, slot);
    }
  }

  private entryOf(item: Item, pins: readonly Pin[] | undefined): Entry {
    const { wordsIn } = this.words;
    const { name, category, alsoCalled, note, reminder, earlierPlaces } = item;
    let names = wordsIn(name);
    const nameLength = names.length;
    let links = meaningOfName(name, category, wordsIn, names);
    if (alsoCalled) {
      names = names.concat(wordsIn(alsoCalled));
      links = links.concat(meaningOfName(alsoCalled, category, wordsIn));
    }
    const fields = [
      this.placeOf(item, pins),
      wordsIn(reminder ? `${note} ${reminder.task}` : note),
    ];
    if (earlierPlaces.length > 0) {
      fields[earlierField] = earlierPlaces.flatMap((was) =>
        wordsIn(`${was.roomName} ${was.whereText} ${was.containerName} ${was.lentTo}`),
      );
    }
    return { item, names, nameLength, fields, links };
  }

  private placeOf(item: Item, pins: readonly Pin[] | undefined): Word[] {
    const { words, home } = this;
    const room = words.wordsInPlace(home.rooms.get(item.roomId ?? '')?.name ?? '');
    let place = item.whereText;
    if (item.containerId) for (const { name } of containersOf(home, item)) place += ` ${name}`;
    if (pins) for (const { label } of pins) place += ` ${label}`;
    if (item.lentTo) place += ` lent loaned borrowed ${item.lentTo}`;
    return room.concat(words.wordsInPlace(place));
  }

  private post({ item, names, fields, links }: Entry, slot: number): void {
    for (let at = names.length - 1; at >= 0; at--) (names[at] as Word).inNames.push(slot);
    for (let field = 0; field < fields.length; field++) {
      const words = fields[field] as Word[];
      const posting = slot * fieldCount + field;
      for (let at = words.length - 1; at >= 0; at--) (words[at] as Word).elsewhere.push(posting);
    }
    for (let index = 0; index < links.length; index++) {
      const link = links[index] as Link;
      const holders = this.holders.get(link.concept);
      if (holders) {
        holders.slots.push(slot);
        holders.links.push(link);
      } else this.addConcept(link.concept, { slots: [slot], links: [link] });
    }
    const sameCategory = this.byCategory.get(item.category);
    if (sameCategory) sameCategory.add(slot);
    else this.byCategory.set(item.category, new Set([slot]));
  }

  private addConcept(concept: Concept, holders: Holders): void {
    this.holders.set(concept, holders);
    const { ancestors } = concept;
    for (let index = 0; index < ancestors.length; index++) {
      const kinds = this.kinds.get(ancestors[index] as Concept);
      if (kinds) kinds.push(concept);
      else this.kinds.set(ancestors[index] as Concept, [concept]);
    }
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
