import type { Category } from '../src/core/home/types';
import type { Thing, Wall } from './pictures';

export type SampleItem = {
  name: string;
  where: string;
  category?: Category;
  note?: string;
  code?: string;
  picture?: [Thing, Wall];
  /** The name of the item that it is kept in. */
  inside?: string;
  inGuide?: false;
  /** On the room's photo, or in metres in its scan. */
  pin?: [x: number, y: number, z?: number];
};

/** An invented home. Its people, numbers and codes are made up. */
export const sampleRooms: Record<string, SampleItem[]> = {
  Basement: [
    {
      name: 'Water shutoff',
      where: 'Left of the furnace, on the copper pipe',
      category: 'water',
      note: 'Turn the red wheel to the right until it stops.',
      picture: ['valve', 'block'],
      pin: [0.15, 0.58],
    },
    {
      name: 'Breaker box',
      where: 'Back wall, right of the water heater',
      category: 'electric',
      note: 'The red switch at the top turns everything off.',
      picture: ['fuseBox', 'block'],
      pin: [0.87, 0.36],
    },
    {
      name: 'Furnace',
      where: 'Middle of the back wall',
      category: 'heating',
      note: 'If it will not start, press the red button once.',
      picture: ['furnace', 'block'],
      pin: [0.41, 0.6],
    },
    {
      name: 'Water heater',
      where: 'Beside the furnace',
      category: 'water',
      picture: ['waterHeater', 'block'],
      pin: [0.65, 0.62],
    },
    {
      name: 'Furnace filter',
      where: 'Slot on the side of the furnace',
      category: 'filters',
      code: '16x25x1',
    },
    { name: 'Christmas decorations', where: 'Red tubs under the stairs' },
  ],
  Kitchen: [
    {
      name: 'Fire extinguisher',
      where: 'On the wall by the back door',
      category: 'safety',
      note: 'Pull the pin and aim at the foot of the fire.',
      picture: ['extinguisher', 'paint'],
      pin: [5.4, 1.1, 1.1],
    },
    {
      name: 'Flashlight',
      where: 'Top drawer, left of the sink',
      category: 'safety',
      picture: ['flashlight', 'wood'],
      pin: [0.95, 0.8, 0.6],
    },
    {
      name: 'First aid kit',
      where: 'High cupboard beside the fridge',
      category: 'health',
      picture: ['firstAid', 'wood'],
      pin: [3.6, 1.8, 0.34],
    },
    { name: 'Dishwasher tablets', where: 'Under the sink', pin: [1.75, 0.4, 0.6] },
    {
      name: 'Dog food',
      where: 'Steel bin in the pantry',
      category: 'pets',
      note: 'One cup in the morning and one at six.',
    },
    { name: 'Batteries', where: 'Second drawer, left of the sink', category: 'electric' },
    { name: 'Candles and matches', where: 'Top of the fridge' },
  ],
  Hall: [
    {
      name: 'Spare house key',
      where: 'Middle hook inside the coat closet',
      category: 'keys',
      picture: ['key', 'paint'],
    },
    {
      name: 'Alarm keypad',
      where: 'Just inside the front door',
      category: 'alarm',
      code: '4471',
      note: 'You have 30 seconds after opening the door.',
    },
    {
      name: 'Smoke alarm',
      where: 'Ceiling at the foot of the stairs',
      category: 'alarm',
      picture: ['smokeAlarm', 'paint'],
    },
    { name: 'Thermostat', where: 'Beside the living room door', category: 'heating' },
    { name: 'Dog leash', where: 'Hook behind the front door', category: 'pets' },
    { name: 'Umbrellas', where: 'Stand in the coat closet' },
  ],
  Study: [
    {
      name: 'Wi-Fi router',
      where: 'Shelf above the desk',
      category: 'network',
      code: 'maple-Otter-10',
      note: 'No internet? Unplug it, count to 30, and plug it back in.',
      picture: ['router', 'paint'],
    },
    {
      name: 'Safe',
      where: 'Closet floor, behind the boxes',
      category: 'safe',
      code: '20-05-81',
      picture: ['safe', 'wood'],
      inGuide: false,
    },
    {
      name: 'Passports',
      where: 'Blue folder',
      category: 'documents',
      inside: 'Safe',
      inGuide: false,
    },
    {
      name: 'Will',
      where: 'Long white envelope',
      category: 'documents',
      inside: 'Safe',
      inGuide: false,
    },
    {
      name: 'Home insurance policy',
      where: 'File cabinet, top drawer',
      category: 'documents',
      inGuide: false,
    },
    { name: 'Stamps', where: 'Desk drawer' },
    { name: 'Phone chargers', where: 'Basket on the bookcase' },
  ],
  Bathroom: [
    { name: 'Ibuprofen', where: 'Mirror cabinet, top shelf', category: 'health' },
    {
      name: 'Blood pressure pills',
      where: 'Mirror cabinet, in the weekly box',
      category: 'health',
      note: 'One with breakfast.',
    },
    { name: 'Thermometer', where: 'Drawer under the basin', category: 'health' },
    { name: 'Plunger', where: 'Behind the toilet', category: 'water' },
  ],
  Bedroom: [
    { name: 'Reading glasses', where: 'Bedside drawer, window side' },
    { name: 'Hearing aid batteries', where: 'Dish on the dresser', category: 'health' },
    { name: 'Spare blankets', where: 'Chest at the foot of the bed' },
  ],
  Garage: [
    { name: 'Hammer', where: 'Pegboard over the bench' },
    { name: 'Adjustable wrench', where: 'Pegboard over the bench' },
    { name: 'Step ladder', where: 'Hooks on the left wall' },
    { name: 'Light bulbs', where: 'Shoebox on the top shelf', category: 'electric' },
  ],
  Outside: [
    {
      name: 'Gas shutoff',
      where: 'Beside the meter, left of the back door',
      category: 'gas',
      note: 'Turn the yellow handle so that it lies across the pipe.',
      picture: ['gasMeter', 'brick'],
    },
    { name: 'Trash cans', where: 'Behind the side gate', note: 'Put them out on Tuesday night.' },
    { name: 'Garden hose', where: 'On its reel by the shed' },
  ],
};

export const sampleAbout = {
  name: 'Maple House',
  address: '12 Example Lane\nSpringfield',
  contacts: [
    { id: 'neighbor', name: '', role: 'Next-door neighbor', phone: '555-0142' },
    { id: 'plumber', name: '', role: 'Plumber', phone: '555-0117' },
    { id: 'vet', name: '', role: 'Vet', phone: '555-0163' },
  ],
};

export const samplePin = '1234';
