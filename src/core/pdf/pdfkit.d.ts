// The part of pdfkit that we use. Its published typings are older, and pull Node's into shared code.
declare module 'pdfkit' {
  export type Reference = { end(stream?: string): void };
  export type MarkedContent = { readonly refs: unknown[] };
  export type StructureElement = {
    add(child: StructureElement | MarkedContent): void;
    end(): void;
  };
  export type Image = { width: number; height: number; embed(document: PDFDocument): void };
  export type Outline = {
    addItem(title: string, options: { pageNumber: number; top: number; fit: boolean }): Outline;
  };

  export class PDFDocument {
    constructor(options: object);
    readonly outline: Outline;
    readonly page: { fonts: Record<string, Reference> };
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'end', listener: () => void): this;
    addPage(): this;
    end(): void;

    ref(dictionary?: object): Reference;
    addContent(operators: string): this;
    addNamedDestination(name: string, fit: 'XYZ', x: null, y: number, zoom: null): void;
    annotate(x: number, y: number, width: number, height: number, annotation: object): this;

    struct(role: string, options?: object): StructureElement;
    addStructure(element: StructureElement): this;
    markStructureContent(role: string): MarkedContent;
    markContent(tag: 'Artifact'): this;
    endMarkedContent(): this;

    registerFont(name: string, font: object): this;
    font(name: string, size: number): this;
    widthOfString(text: string): number;
    text(text: string, x: number, y: number, options: object): this;

    openImage(bytes: Uint8Array): Image;
    image(image: Image, x: number, y: number, size: { width: number; height: number }): this;

    save(): this;
    restore(): this;
    translate(x: number, y: number): this;
    scale(factor: number): this;
    lineWidth(width: number): this;
    lineCap(cap: 'round'): this;
    lineJoin(join: 'round'): this;
    dash(length: number, options: { space: number }): this;
    moveTo(x: number, y: number): this;
    lineTo(x: number, y: number): this;
    rect(x: number, y: number, width: number, height: number): this;
    roundedRect(x: number, y: number, width: number, height: number, radius: number): this;
    circle(x: number, y: number, radius: number): this;
    path(svgPath: string): this;
    fillColor(colour: string): this;
    fill(colour: string): this;
    stroke(colour: string): this;
    fillAndStroke(fill: string, stroke: string): this;
  }
}
