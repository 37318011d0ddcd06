/** What the things in a scan are called on the model. */
export const scanThings = {
  bathtub: 'Bathtub',
  bed: 'Bed',
  chair: 'Chair',
  dishwasher: 'Dishwasher',
  door: 'Door',
  fireplace: 'Fireplace',
  furniture: 'Furniture',
  opening: 'Doorway',
  oven: 'Oven',
  refrigerator: 'Fridge',
  sink: 'Sink',
  sofa: 'Sofa',
  stairs: 'Stairs',
  storage: 'Cabinet',
  stove: 'Stove',
  table: 'Table',
  television: 'TV',
  toilet: 'Toilet',
  washerDryer: 'Washer',
  window: 'Window',
} as const;

export const scanProblems = {
  scanTooLarge:
    'This scan is too large. A scan can be up to 20 MB, with up to 2,000 parts. Try a scan of just one room.',
  scanCutOff: 'This scan file is cut off or broken. Save or send it again, then open the new copy.',
  notAScan: 'This file is not a room scan. Choose a RoomPlan file whose name ends in .json.',
  scanDamaged: 'Some measurements in this scan are missing or make no sense. Scan the room again.',
  scanHasNoWalls: 'This scan has no walls. Scan the room again, and point the camera at each wall.',
  unreadable: 'That file could not be read. Save a copy on this device, then try again.',
} as const;
