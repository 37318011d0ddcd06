import type { FolderEntry, Spec } from 'home-guide-native/src/NativeFolderAndroid';

type Listing = Map<string, FolderEntry>;

const unfinished = '.part';

function split(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)];
}

/**
 * Paths inside a folder that the person granted. Android finds a document only by listing its whole
 * folder, so listings are remembered: without that, n photos would cost n² rows.
 */
export class DocumentTree {
  private readonly listings = new Map<string, Listing>();

  constructor(
    private readonly native: Spec,
    private readonly root: FolderEntry,
  ) {}

  async find(path: string): Promise<FolderEntry | undefined> {
    if (path === '') return this.root;
    const [folderPath, name] = split(path);
    const folder = await this.find(folderPath);
    return folder?.isFolder ? (await this.listing(folder)).get(name) : undefined;
  }

  async filesBelow(path: string): Promise<string[]> {
    const folder = await this.find(path);
    if (!folder?.isFolder) return [];
    const paths: string[][] = [];
    for (const { name, isFolder } of (await this.listing(folder)).values()) {
      const child = path === '' ? name : `${path}/${name}`;
      if (isFolder) paths.push(await this.filesBelow(child));
      else if (!name.endsWith(unfinished)) paths.push([child]);
    }
    return paths.flat();
  }

  /** Writes under another name first, so that a file that is cut off never has its own. */
  async write(path: string, base64: string): Promise<void> {
    const [folderPath, name] = split(path);
    const folder = await this.makeFolder(folderPath);
    const listing = await this.listing(folder);
    await this.remove(path + unfinished);
    const draft = await this.native.create(folder.uri, name + unfinished, false);
    try {
      await this.native.write(draft, base64);
      await this.remove(path);
      listing.set(name, { name, uri: await this.native.rename(draft, name), isFolder: false });
    } catch (error) {
      await this.native.remove(draft).catch(() => undefined);
      throw error;
    }
  }

  async remove(path: string): Promise<void> {
    const [folderPath, name] = split(path);
    const [folder, entry] = [await this.find(folderPath), await this.find(path)];
    if (!folder || !entry) return;
    await this.native.remove(entry.uri);
    (await this.listing(folder)).delete(name);
  }

  private async makeFolder(path: string): Promise<FolderEntry> {
    const existing = await this.find(path);
    if (existing) return existing;
    const [parentPath, name] = split(path);
    const parent = await this.makeFolder(parentPath);
    const folder = { name, uri: await this.native.create(parent.uri, name, true), isFolder: true };
    (await this.listing(parent)).set(name, folder);
    return folder;
  }

  private async listing({ uri }: FolderEntry): Promise<Listing> {
    const listing =
      this.listings.get(uri) ??
      new Map((await this.native.children(uri)).map((entry) => [entry.name, entry]));
    this.listings.set(uri, listing);
    return listing;
  }
}
