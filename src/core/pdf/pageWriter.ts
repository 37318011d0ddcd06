import type { PDFDocument, StructureElement } from 'pdfkit';
import { groupBy } from '../groupBy';
import { leavesOf, type Block, type Link, type Mark, type Placed, type Tag } from './blocks';

/** Readers look names up in byte order, which equal lengths give however they are sorted. */
const anchorName = (anchor: number): string => String(anchor).padStart(6, '0');

/** Paints pages, and builds the tree of tags as it goes. */
export class PageWriter {
  private readonly root: StructureElement;
  private readonly elements = new Map<Tag, StructureElement>();
  private readonly endingOn: Map<number, [Tag, number][]>;

  constructor(
    private readonly document: PDFDocument,
    pages: readonly Block[],
  ) {
    this.root = document.struct('Document');
    document.addStructure(this.root);
    const lastPages = new Map<Tag, number>();
    pages.forEach((page, index) => {
      for (const { block } of leavesOf(page)) {
        let tag = 'tag' in block ? block.tag : null;
        for (; tag && lastPages.get(tag) !== index; tag = tag.parent ?? null) {
          lastPages.set(tag, index);
        }
      }
    });
    this.endingOn = groupBy(lastPages, ([, index]) => index);
  }

  write(page: Block, index: number): void {
    this.document.addPage();
    for (const { block, x, y } of leavesOf(page)) {
      if ('paint' in block) this.paint({ block, x, y });
      else if ('to' in block) this.link({ block, x, y });
      else this.document.addNamedDestination(anchorName(block.anchor), 'XYZ', null, y, null);
    }
    // An element leaves memory for the file once it is ended.
    for (const [tag] of this.endingOn.get(index) ?? []) {
      this.elements.get(tag)?.end();
      this.elements.delete(tag);
    }
  }

  private paint({ block, x, y }: Placed<Mark>): void {
    const { document } = this;
    if (block.tag) {
      const element = this.elementOf(block.tag, [x, y, x + block.width, y + block.height]);
      element.add(document.markStructureContent(block.tag.role));
    } else document.markContent('Artifact');
    block.paint(document, x, y);
    document.endMarkedContent();
  }

  private link({ block: { to, tag, label, width, height }, x, y }: Placed<Link>): void {
    // pdfkit writes a plain string as a name, and a String object as text.
    const target =
      'anchor' in to ? { Dest: anchorName(to.anchor) } : { A: { S: 'URI', URI: Object(to.uri) } };
    this.document.annotate(x, y, width, height, {
      Subtype: 'Link',
      Contents: Object(label),
      structParent: this.elementOf(tag),
      ...target,
    });
  }

  private elementOf(tag: Tag, bounds?: number[]): StructureElement {
    const known = this.elements.get(tag);
    if (known) return known;
    const { role, parent, alt, actual } = tag;
    const bbox = role === 'Figure' ? bounds : undefined;
    const element = this.document.struct(role, { alt, actual, bbox });
    (parent ? this.elementOf(parent) : this.root).add(element);
    this.elements.set(tag, element);
    return element;
  }
}
