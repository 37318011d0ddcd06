// What a column's heading says that it holds.

/** The headings of our own spreadsheet, in order. They are a file format, so never translated. */
export const ownHeadings = {
  name: 'Name',
  room: 'Room',
  where: 'Where it is',
  note: 'Note',
  code: 'Code',
  category: 'Category',
  alsoCalled: 'Also called',
  container: 'Kept in',
  lentTo: 'Lent to',
  favourite: 'Favourite',
  inGuide: 'In guide',
  codeInGuide: 'Code in guide',
  roomInGuide: 'Room in guide',
  task: 'Reminder',
  repeat: 'Reminder repeats',
  dueDay: 'Reminder due',
  startDay: 'Reminder counted from',
  checkedAt: 'Last checked',
  photos: 'Photo files',
  id: 'Home Guide id',
} as const;

export type OwnField = keyof typeof ownHeadings;

export type Role = OwnField | 'ref' | 'parentRef' | 'entryType' | 'skip';

/** A location is the room or the where text, and a description the name or a note, by context. */
export type Meaning = Role | 'location' | 'description';

/** Earlier words win when two columns want the same role. */
const aliases: Partial<Record<Meaning, string>> = {
  name: `item name, entry name, name of item, product name, asset name, item, thing, what,
    what is it, what it is, title, object, article, product, belonging, possession, stuff,
    equipment, appliance, device, asset, content, gegenstand, bezeichnung, artikel, was, nom, objet,
    nombre, objeto, articulo, nome, oggetto, naam, voorwerp, namn, navn, nazwa, название, предмет,
    名称, 名前, 品名, 物品`,
  room: `room name, which room, room area, area room, room location, location room, primary folder,
    folder, area, zone, raum, zimmer, piece, salle, habitacion, cuarto, stanza, comodo, kamer,
    ruimte, rum, rom, pokoj, комната, 房间, 部屋`,
  where: `where, where is it, where text, where kept, where it is kept, where is it kept,
    where stored, where to find it, where to find, where exactly, whereabouts, exact location,
    specific location, location detail, location in room, sub location, spot, position, wo, ou,
    donde, dove, onde, waar, где`,
  location: `location name, location, item location, storage location, place, storage, stored in,
    stored at, kept, loc, ort, standort, lagerort, platz, emplacement, lieu, ubicacion, lugar,
    posizione, luogo, local, localizacao, locatie, plek, plats, sted, miejsce, место, 位置, 場所`,
  description: 'description, item description, desc, beschreibung, descripcion, descrizione',
  note: `comment, remark, detail, info, information, instruction, memo, notiz, notizen, bemerkung,
    remarque, commentaire, nota, notitie, opmerking, заметка, 备注, メモ`,
  code: `pin, pin code, pin number, password, passcode, combination, code pin, pin password,
    code password, passwort, mot de passe, contrasena, codigo, codice, пароль, код, 密码`,
  category: 'kategorie, categorie, categoria',
  alsoCalled: 'aka, also known as, other name, alias, nickname',
  lentTo: 'loaned to, borrowed by, on loan to',
  favourite: 'favorite',
  ref: 'import ref, sid, sortly id, sortly id sid',
  parentRef: 'parent import ref',
  entryType: 'entry type',
};

const secretWords =
  /\b(pins?|pw|pwd|puk|psk|wpa\d?|combos?|combi|secrets?|pass|senha|clave|codigo|codice|kod|kode|haslo|cvv|cvc)\b|codes?\b|pass ?(word|wort|phrase|key)|kennwort|wachtwoord|[ck]ombination|combinaison|combinacion|geheimzahl|mot de passe|contrasena|\b(wi ?fi|wlan|network|security|recovery|licen[cs]e|product) ?key|\b(lock|padlock|alarm|keypad|safe) (number|no)\b|парол|код|密码|暗証|ハスワート/u;

const notSecret =
  /\b(bar|qr|zip|post|postal|product|item|article|sku|upc|ean|colou?r|paint|model|area|country|currency|hs|tax|asset|error|part|stock|batch|lot|date|location|room|category) ?codes?\b|\bcode (barres?|postal)|codigo (de barras|postal)|штрих ?код/gu;

/** Homebox writes `HB.name` and `HB.field.Colour`. */
const homeboxPrefix = /^\s*hb[._ ](field[._ ])?/i;

export function isHomeboxHeading(heading: string): boolean {
  return homeboxPrefix.test(heading) || headingKey(heading) === 'importref';
}

function wordsOf(heading: string): string {
  return heading
    .replace(homeboxPrefix, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Equal for headings that differ only in case, spacing, punctuation, accents or a plural. */
export function headingKey(heading: string): string {
  return wordsOf(heading).replace(/ /g, '').replace(/s$/, '');
}

const known = new Map<string, { meaning: Meaning; rank: number }>();
for (const [meaning, headings] of [...Object.entries(ownHeadings), ...Object.entries(aliases)]) {
  for (const heading of headings.split(',')) {
    known.set(headingKey(heading), { meaning: meaning as Meaning, rank: known.size });
  }
}

const longestHeading = 60;

/** The meaning of a heading that we know word for word, apart from a remark in brackets. */
export function knownHeading(heading: string): { meaning: Meaning; rank: number } | undefined {
  if (heading.length > longestHeading || /^\s*hb[._ ]field/i.test(heading)) return undefined;
  if (/^sub ?folder/.test(wordsOf(heading))) return { meaning: 'where', rank: known.size };
  return known.get(headingKey(heading)) ?? known.get(headingKey(heading.replace(/\(.*\)/, '')));
}

/** "Where it lives" is a place in the home, and "Where purchased" is not. */
export function asksWhere(heading: string): boolean {
  return /^where\b(?!.*\b(purchased|bought|buy|from|got|sold|made)\b)/.test(wordsOf(heading));
}

/** Whether a heading speaks of codes, PINs, passwords or combinations. Barcodes are no secret. */
export function speaksOfCodes(heading: string): boolean {
  return secretWords.test(wordsOf(heading).replace(notSecret, ''));
}

const acronyms = /\b(id|sku|url|upc|ean|qr\d?|isbn|vin|pin|puk|ssid|tv|usd|gbp|eur)\b/g;

/** A heading as it labels a line of a note: "HB.model_number" becomes "Model number". */
export function labelOf(heading: string): string {
  const label = heading
    .replace(homeboxPrefix, '')
    .replace(/[_\s]+/g, ' ')
    .replace(/:\s*$/, '')
    .trim()
    .toLowerCase()
    .replace(acronyms, (word) => word.toUpperCase());
  return label.charAt(0).toUpperCase() + label.slice(1);
}
