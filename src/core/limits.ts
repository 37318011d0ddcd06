const megabytes = 1024 * 1024;

/** Above these the app refuses in plain words and changes nothing. Text counts characters. */
export const limits = {
  items: 20_000,
  rooms: 500,
  itemName: 80,
  alsoCalled: 200,
  whereText: 500,
  lentTo: 80,
  note: 4000,
  code: 200,
  itemPhotos: 5,
  roomName: 60,
  roomPhotos: 12,
  pinLabel: 40,
  favourites: 6,
  photoBytes: 50 * megabytes,
  photoPixels: 100_000_000,
  listBytes: 10 * megabytes,
  scanBytes: 20 * megabytes,
  scanElements: 2000,
} as const;
