import type { PhotoLibraries } from '@/services/photos/expo-adapter';
import type { ProofSource } from '@/types/proof';
import { createFakeFileSystem, pathOn, type FakeDisk, type FakeImage } from './file-system';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeCamera {
  libraries: PhotoLibraries;
  permission: FakePermission;
  disk: FakeDisk;
  /** What the next photo will be. Null cancels. */
  viewfinder: { image: FakeImage | null };
  /** Each time that the camera or the library was opened. */
  opened: ProofSource[];
}

/** Expo's picker, manipulator and file system, for the real photo adapter to run on. */
export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission();
  const disk: FakeDisk = { root: 'file:///container-1/', files: new Map(), beforeWrite: () => {} };
  const viewfinder: FakeCamera['viewfinder'] = {
    image: { width: 4032, height: 3024, turned: true, hasLocation: true },
  };
  const opened: ProofSource[] = [];
  let fileCount = 0;

  function writeToCache(folder: string, image: FakeImage): string {
    const path = `Caches/${folder}/${++fileCount}.jpg`;
    disk.files.set(path, image);
    return disk.root + path;
  }

  async function open(source: ProofSource): Promise<object> {
    if (source === 'camera' && permission.status !== 'granted')
      throw new Error('Missing permission');
    opened.push(source);
    if (!viewfinder.image) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ uri: writeToCache('ImagePicker', viewfinder.image) }] };
  }

  function manipulate(uri: string): object {
    let size: { width?: number; height?: number } | undefined;
    return {
      resize: (wanted: typeof size) => (size = wanted),
      release() {},
      async renderAsync() {
        const original = disk.files.get(pathOn(disk, uri));
        if (!original || original.unreadable) throw new Error('The image could not be read');
        const pixels = { ...resized(upright(original), size), detail: original.detail };
        return {
          ...pixels,
          release() {},
          async saveAsync({ compress }: { compress: number }) {
            disk.beforeWrite('save');
            return {
              ...pixels,
              uri: writeToCache('ImageManipulator', { ...pixels, quality: compress }),
            };
          },
        };
      },
    };
  }

  const picker = {
    getCameraPermissionsAsync: async () => ({ status: permission.status }),
    requestCameraPermissionsAsync: async () => ({ status: permission.ask() }),
    launchCameraAsync: () => open('camera'),
    launchImageLibraryAsync: () => open('library'),
  };
  const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
  const libraries = { picker, manipulator, fileSystem: createFakeFileSystem(disk) };
  return {
    libraries: libraries as unknown as PhotoLibraries,
    permission,
    disk,
    viewfinder,
    opened,
  };
}

function upright({ width, height, turned }: FakeImage): FakeImage {
  return turned ? { width: height, height: width } : { width, height };
}

/** Like the real one, it enlarges when asked to, and stretches when given both sides. */
function resized(image: FakeImage, { width, height }: Partial<FakeImage> = image): FakeImage {
  const scale = width ? width / image.width : height! / image.height;
  return {
    width: width ?? Math.round(image.width * scale),
    height: height ?? Math.round(image.height * scale),
  };
}
