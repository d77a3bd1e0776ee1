import type { PhotoLibraries } from '@/services/photos/expo-adapter';

/** An image file, described rather than drawn. */
export interface FakeImage {
  width: number;
  height: number;
  /** Stored on its side, with a tag that says to turn it a quarter. */
  turned?: boolean;
  hasLocation?: boolean;
  unreadable?: boolean;
  /** Its size as a JPEG is this many bytes a pixel, times the quality. */
  detail?: number;
  quality?: number;
}

export interface FakeDisk {
  /** The app's container. An update changes it, and moves the files along. */
  root: string;
  /** By path within the container. */
  files: Map<string, FakeImage>;
  /** Called before each write, and may throw. */
  beforeWrite(step: 'save' | 'createFolder' | 'move' | 'delete'): void;
}

export function pathOn(disk: FakeDisk, uri: string): string {
  return uri.startsWith(disk.root) ? uri.slice(disk.root.length) : `outside the container: ${uri}`;
}

/** As much of expo-file-system as the photo adapter uses. */
export function createFakeFileSystem(disk: FakeDisk): PhotoLibraries['fileSystem'] {
  /** Serves as both `File` and `Directory`. */
  class Entry {
    readonly uri: string;
    readonly name: string;
    private readonly path: string;

    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
      this.path = pathOn(disk, this.uri);
      this.name = this.path.slice(this.path.lastIndexOf('/') + 1);
    }
    get exists(): boolean {
      return disk.files.has(this.path) || this.pathsWithin().length > 0;
    }
    get size(): number {
      const { width, height, detail = 0.3, quality = 1 } = disk.files.get(this.path)!;
      return width * height * detail * quality;
    }
    create(): void {
      disk.beforeWrite('createFolder');
    }
    list(): Entry[] {
      return this.pathsWithin().map((path) => new Entry(disk.root + path));
    }
    async move(destination: Entry): Promise<void> {
      disk.beforeWrite('move');
      disk.files.set(destination.path, disk.files.get(this.path)!);
      disk.files.delete(this.path);
    }
    delete(): void {
      disk.beforeWrite('delete');
      if (!this.exists) throw new Error(`${this.path} does not exist`);
      for (const path of [this.path, ...this.pathsWithin()]) disk.files.delete(path);
    }
    private pathsWithin(): string[] {
      return [...disk.files.keys()].filter((path) => path.startsWith(`${this.path}/`));
    }
  }

  const Paths = {
    get document(): Entry {
      return new Entry(`${disk.root}Documents`);
    },
    get cache(): Entry {
      return new Entry(`${disk.root}Caches`);
    },
  };
  return { File: Entry, Directory: Entry, Paths } as unknown as PhotoLibraries['fileSystem'];
}
