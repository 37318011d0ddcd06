// Paths in the browser's private file system, for the page and its workers.

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function placeOf(
  path: string,
  create = false,
): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const slash = path.lastIndexOf('/');
  return { folder: await folderAt(path.slice(0, slash), create), name: path.slice(slash + 1) };
}

export async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { folder, name } = await placeOf(path, create);
  return folder.getFileHandle(name, { create });
}
