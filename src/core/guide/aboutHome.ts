// Kept light, since Home shows the name.
import type { Edit } from '../home/edit';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan, tidyLine, tidyText } from '../text';

export type Contact = { id: string; name: string; role: string; phone: string };

export type AboutHome = { name: string; address: string; contacts: readonly Contact[] };

export const aboutHomeSetting: Setting<AboutHome> = {
  id: 'aboutHome',
  scope: 'home',
  fallback: { name: '', address: '', contacts: [] },
};

/** All of it goes on the guide's first page. */
export const aboutLimits = { name: 60, address: 160, role: 40, phone: 30, contacts: 8 } as const;

/** What a phone can dial: the first number in the text, without an extension or a remark. */
export function dialable(phone: string): string {
  const number = /\+?[(*#]*\d[\d\s().*#/\p{Pd}]*/u.exec(phone.normalize('NFKC'))?.[0] ?? '';
  return number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+*#]/g, '');
}

export function saveNameAndAddress(
  edit: Edit,
  typed: Pick<AboutHome, 'name' | 'address'>,
): Outcome<void, 'textTooLong'> {
  const name = tidyLine(typed.name);
  const address = tidyText(typed.address);
  if (isLongerThan(name, aboutLimits.name) || isLongerThan(address, aboutLimits.address)) {
    return refuse('textTooLong');
  }
  return change(edit, { name, address });
}

/** A role such as "Plumber" will do for a name. */
export function missingFrom({ name, role, phone }: Contact): ('name' | 'phone')[] {
  return [
    ...(name.trim() || role.trim() ? [] : (['name'] as const)),
    ...(/\p{Nd}/u.test(phone) ? [] : (['phone'] as const)),
  ];
}

export function saveContact(
  edit: Edit,
  typed: Contact,
): Outcome<void, 'incomplete' | 'textTooLong' | 'tooManyContacts'> {
  const contact = { ...typed };
  for (const field of ['name', 'role', 'phone'] as const) {
    contact[field] = tidyLine(typed[field]);
    if (isLongerThan(contact[field], aboutLimits[field])) return refuse('textTooLong');
  }
  if (missingFrom(contact).length > 0) return refuse('incomplete');
  const contacts = [...readSetting(edit.home, aboutHomeSetting).contacts];
  const index = contacts.findIndex(({ id }) => id === contact.id);
  contacts[index < 0 ? contacts.length : index] = contact;
  if (contacts.length > aboutLimits.contacts) return refuse('tooManyContacts');
  return change(edit, { contacts });
}

export function removeContact(edit: Edit, id: string): Outcome<void, never> {
  const { contacts } = readSetting(edit.home, aboutHomeSetting);
  return change(edit, { contacts: contacts.filter((contact) => contact.id !== id) });
}

function change(edit: Edit, fields: Partial<AboutHome>): Outcome<void, never> {
  const about = readSetting(edit.home, aboutHomeSetting);
  return ok(writeSetting(edit, aboutHomeSetting, { ...about, ...fields }));
}
