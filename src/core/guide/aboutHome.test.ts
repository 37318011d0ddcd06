import { must, openStore } from '../../platform/test/testDevice';
import { aboutLimits, dialable, saveContact, saveNameAndAddress } from './aboutHome';
import { passwordProblem } from './password';

test.each([
  ['(937) 555-0142', '9375550142'],
  ['+44 (0)113 496 0000', '+441134960000'],
  ['555 0142 ext. 12', '5550142'],
  ['home 555 0142 or 555 0177', '5550142'],
  ['５５５－０１４２', '5550142'],
  ['ask Sam', ''],
])('%s dials %s', (typed, dialled) => {
  expect(dialable(typed)).toBe(dialled);
});

test('limits are kept, just under and just over', async () => {
  const store = await openStore();
  const named = (length: number) =>
    store.change((edit) => saveNameAndAddress(edit, { name: 'x'.repeat(length), address: '' }));
  expect([(await named(aboutLimits.name)).ok, (await named(aboutLimits.name + 1)).ok]).toEqual([
    true,
    false,
  ]);

  const save = (id: number, phone = '555 0142') =>
    store.change((edit) => saveContact(edit, { id: `${id}`, name: '', role: 'Plumber', phone }));
  for (let id = 0; id < aboutLimits.contacts; id++) must(await save(id));
  must(await save(0, '555 0177'));
  expect(await save(0, 'none')).toMatchObject({ reason: 'incomplete' });
  expect(await save(aboutLimits.contacts)).toMatchObject({ reason: 'tooManyContacts' });
});

test('a password is one that every PDF reader can take', () => {
  expect(['1234567', '12345678', 'x'.repeat(41), 'blåbærsyltetøy'].map(passwordProblem)).toEqual([
    'passwordTooShort',
    null,
    'passwordUnusable',
    'passwordUnusable',
  ]);
});
