export const search = {
  title: 'Search',
  field: 'Search your home',
  help: 'Type a thing, a place or a problem, such as “medicine”, “under the sink” or “the power is out”. You do not need the exact name or spelling.',
  noMatch: "No match. Try 'water', 'power' or 'keys'",
  add: 'Add “{{name}}”',
  addUnnamed: 'Add item',
  found_one: '{{count, number}} item found',
  found_other: '{{count, number}} items found',
  showMore: 'Show more',
  reason: {
    otherName: 'Another name for “{{term}}”',
    kindOf: 'Comes under “{{term}}”',
    related: 'Has to do with “{{term}}”',
    helps: 'May help with that',
    category: 'Filed under {{term}}',
    spelling: 'Found as “{{term}}”',
  },
  foundIn: {
    alsoCalled: 'Also called: {{excerpt}}',
    pin: 'Pin: {{excerpt}}',
    note: 'Note: {{excerpt}}',
    reminder: 'Reminder: {{excerpt}}',
    earlierPlace: 'Used to be: {{excerpt}}',
  },
  chooser: {
    field: 'Search your items',
    noMatch: 'No match. Try another word.',
    nothing: 'There is nothing to choose yet.',
  },
  quick: {
    water: {
      none: 'You have not saved where the water turns off. Add it now, so it is here when you need it.',
      add: 'Add the water shutoff',
      name: 'Water shutoff',
    },
    gas: {
      none: 'You have not saved where the gas turns off. Add it now, so it is here when you need it.',
      add: 'Add the gas shutoff',
      name: 'Gas shutoff',
    },
    electric: {
      none: 'You have not saved where the power turns off. Add it now, so it is here when you need it.',
      add: 'Add the breaker box',
      name: 'Breaker box',
    },
    keys: {
      none: 'You have not saved any keys. Add one now, so it is here when you need it.',
      add: 'Add the spare key',
      name: 'Spare house key',
    },
    codes: {
      none: 'You have not saved any codes. Any item can hold one, such as a Wi-Fi password or an alarm PIN.',
      add: 'Add the Wi-Fi password',
      name: 'Wi-Fi password',
    },
  },
} as const;
