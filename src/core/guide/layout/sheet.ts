// The measures and type of a guide, shared by its parts.
import type { Size } from '../../capabilities/photos';
import { photoPath } from '../../home/storedFiles';
import type { Photo } from '../../home/types';
import { at, group, shape, type Block, type Tag } from '../../pdf/blocks';
import { pictureIn, type Picture } from '../../pdf/pictures';
import type { TextStyle } from '../../pdf/text';
import type { Pdf } from '../../pdf/writePdf';
import type { GuideWording } from '../wording';

export const margins = { side: 42, top: 38, bottom: 54 } as const;
export const hairline = '#666';
export const columnGap = 22;
/** For text that must stay on one line. */
export const unlimited = 10_000;

const largePrintScale = 18 / 14;

const standardType = {
  title: { size: 26, face: 'bold' },
  heading: { size: 20, face: 'bold' },
  lead: { size: 17, face: 'bold' },
  name: { size: 15, face: 'bold' },
  answer: { size: 16, face: 'regular' },
  body: { size: 14, face: 'regular' },
  strong: { size: 14, face: 'bold' },
  code: { size: 17, face: 'code' },
  footer: { size: 11, face: 'regular' },
  footerStrong: { size: 11, face: 'bold' },
} as const satisfies Record<string, TextStyle>;

export type TypeName = keyof typeof standardType;

export class Sheet {
  readonly width: number;
  readonly height: number;
  readonly scale: number;
  readonly say: GuideWording['say'];
  /** The names of the things and rooms whose picture could not be read. */
  readonly missingPictures = new Set<string>();
  private readonly pictures = new Map<string, Promise<Picture | null>>();

  constructor(
    readonly pdf: Pdf,
    readonly wording: GuideWording,
    readonly choices: { largePrint: boolean; photos: boolean },
  ) {
    this.width = pdf.page.width - 2 * margins.side;
    this.height = pdf.page.height - margins.top - margins.bottom;
    this.scale = choices.largePrint ? largePrintScale : 1;
    this.say = wording.say;
  }

  get columnWidth(): number {
    return (this.width - columnGap) / 2;
  }

  text(text: string, type: TypeName, width: number, tag: Tag | null): ReturnType<Pdf['text']> {
    const { size, face } = standardType[type];
    return this.pdf.text(text, { size: size * this.scale, face }, width, tag);
  }

  /** Starts putting a photo in the file, where it goes once however often it is used. */
  load({ id }: Photo): Promise<Picture | null> {
    const picture = this.pictures.get(id) ?? this.pdf.photo(photoPath(id, 'guide'));
    this.pictures.set(id, picture);
    return picture;
  }

  /** A stored photo, as large as fits a box. */
  async photo(photo: Photo, name: string, box: Size, tag: Tag): Promise<Block | null> {
    const picture = await this.load(photo);
    await this.pdf.pause();
    if (!picture) {
      this.missingPictures.add(name);
      return null;
    }
    const mark = pictureIn(picture, box, tag);
    // A pale photo has no edge of its own on a photocopy.
    const edge = shape(mark, null, (document) => {
      document.rect(0, 0, mark.width, mark.height).lineWidth(0.5).stroke(hairline);
    });
    return group([at(0, 0, mark), at(0, 0, edge)]);
  }
}
