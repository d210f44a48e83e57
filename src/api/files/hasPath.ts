import type { FileSystemService } from '@/services/FileSystemService';

export async function hasPath(fileSystem: FileSystemService, path: string): Promise<boolean> {
  return (await fileSystem.getFileInfo(path)) !== null;
}
