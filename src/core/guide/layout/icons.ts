import { shape, type Block } from '../../pdf/blocks';
import type { Utility } from '../../search/meaning';

// Lucide's droplet, zap and flame (ISC licence), as the app shows them.
const paths: Record<Utility, string> = {
  water:
    'M12 22a7 7 0 0 0 7-7c0-2-1-3.9-3-5.5s-3.5-4-4-6.5c-.5 2.5-2 4.9-4 6.5S5 13 5 15a7 7 0 0 0 7 7',
  electric:
    'M15.914 4a1.5 1.5 0 0 0-2.474-1.561l-9 9A1.5 1.5 0 0 0 5.5 14h4.002a.5.5 0 0 1 .471.666L8.086 20a1.5 1.5 0 0 0 2.475 1.56l9-9A1.5 1.5 0 0 0 18.5 10h-3.997a.5.5 0 0 1-.472-.667z',
  gas: 'M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4',
};

export function utilityIcon(utility: Utility, size: number): Block {
  return shape({ width: size, height: size }, null, (document) => {
    document
      .scale(size / 24)
      .lineWidth(2)
      .lineCap('round')
      .lineJoin('round');
    document.path(paths[utility]).stroke('black');
  });
}
