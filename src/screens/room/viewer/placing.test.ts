import fc from 'fast-check';
import { anyBetween } from '../../../platform/test/testScans';
import { isInFrame, markerSize, spreadMarkers } from './markers';
import { photoBox, placeOf, rezoomed, spotAt } from './photoZoom';

const anySize = fc.record({ width: anyBetween(200, 2048), height: anyBetween(200, 2048) });
const anyZoom = fc.record({ level: anyBetween(1, 8), x: anyBetween(-1, 2), y: anyBetween(-1, 2) });
const frame = { width: 358, height: 300 };
const anyPlace = fc.record({ x: anyBetween(0, frame.width), y: anyBetween(0, frame.height) });

test('a photo keeps its shape and the middle of the frame, and a tap maps back to itself', () => {
  fc.assert(
    fc.property(anySize, anyZoom, anyPlace, (photo, zoom, tap) => {
      const box = photoBox(photo, frame, zoom);
      const middle = spotAt(box, { x: frame.width / 2, y: frame.height / 2 });
      expect(box.width / box.height).toBeCloseTo(photo.width / photo.height);
      expect(isInFrame(middle, { width: 1, height: 1 })).toBe(true);
      expect(placeOf(box, spotAt(box, tap))).toEqual({
        x: expect.closeTo(tap.x),
        y: expect.closeTo(tap.y),
      });
    }),
    { seed: 1 },
  );
});

test('zooming in keeps the spot under the fingers', () => {
  fc.assert(
    fc.property(anyZoom, anyPlace, anyBetween(1, 3), (zoom, at, factor) => {
      const spot = spotAt(photoBox(frame, frame, zoom), at);
      const closer = rezoomed(frame, frame, zoom, { factor, from: at, to: at });
      expect(placeOf(photoBox(frame, frame, closer), spot)).toEqual({
        x: expect.closeTo(at.x),
        y: expect.closeTo(at.y),
      });
    }),
    { seed: 1 },
  );
});

test('tags stay inside the frame and never overlap', () => {
  fc.assert(
    fc.property(fc.array(anyPlace, { minLength: 1, maxLength: 60 }), (pins) => {
      const markers = spreadMarkers(pins, (pin) => pin, frame);
      const tags = markers.flatMap(({ tag }) => tag ?? []);
      expect(markers[0]?.tag).toBeTruthy();
      for (const tag of tags) {
        const overlapping = tags.filter(
          ({ x, y }) => Math.abs(x - tag.x) < markerSize && Math.abs(y - tag.y) < markerSize,
        );
        expect(overlapping).toEqual([tag]);
        expect(isInFrame(tag, frame, markerSize / 2)).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test('ten pins on one spot each get a tag', () => {
  const markers = spreadMarkers(Array(10).fill({ x: 180, y: 150 }), (pin) => pin, frame);
  expect(markers.filter(({ tag }) => tag)).toHaveLength(10);
});
