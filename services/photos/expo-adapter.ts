import type * as FileSystem from 'expo-file-system';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Picker from 'expo-image-picker';
import type { Photos } from './photos';

export interface PhotoLibraries {
  picker: typeof Picker;
  manipulator: typeof Manipulator;
  fileSystem: typeof FileSystem;
}

const LONG_EDGE_PX = 1600;
const QUALITY = 0.7;
const FALLBACK_QUALITY = 0.5;
const MAX_BYTES = 2 * 1024 * 1024;

const PROOFS_FOLDER = 'proofs';
/** Where the two Expo libraries leave their files, within the cache. */
const DRAFT_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export function createPhotos({ picker, manipulator, fileSystem }: PhotoLibraries): Photos {
  const { Directory, File, Paths } = fileSystem;

  /** Rendering applies the orientation tag, and saving writes only pixels, so no GPS is carried. */
  async function compress(uri: string): Promise<Manipulator.ImageResult> {
    const context = manipulator.ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > LONG_EDGE_PX) {
      image.release();
      context.resize(width >= height ? { width: LONG_EDGE_PX } : { height: LONG_EDGE_PX });
      image = await context.renderAsync();
    }

    const format = manipulator.SaveFormat.JPEG;
    let jpeg = await image.saveAsync({ format, compress: QUALITY });
    if (new File(jpeg.uri).size > MAX_BYTES) {
      new File(jpeg.uri).delete();
      jpeg = await image.saveAsync({ format, compress: FALLBACK_QUALITY });
    }
    image.release();
    context.release();
    return jpeg;
  }

  return {
    cameraPermission: async () => (await picker.getCameraPermissionsAsync()).status,
    requestCameraPermission: async () => (await picker.requestCameraPermissionsAsync()).status,
    async pick(source) {
      const open = source === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
      const result = await open({ mediaTypes: ['images'] });
      return result.canceled ? null : result.assets[0].uri;
    },
    async store(draftUri, name) {
      const { uri, width, height } = await compress(draftUri);
      const fileUri = `${PROOFS_FOLDER}/${name}.jpg`;
      try {
        new Directory(Paths.document, PROOFS_FOLDER).create({ idempotent: true });
        await new File(uri).move(new File(Paths.document, fileUri));
      } finally {
        deleteIfThere(new File(uri));
      }
      return { fileUri, width, height };
    },
    discardDraft: (draftUri) => deleteIfThere(new File(draftUri)),
    discardAllDrafts() {
      for (const folder of DRAFT_FOLDERS) deleteIfThere(new Directory(Paths.cache, folder));
    },
    listStored() {
      const folder = new Directory(Paths.document, PROOFS_FOLDER);
      return folder.exists ? folder.list().map(({ name }) => `${PROOFS_FOLDER}/${name}`) : [];
    },
    remove: (fileUri) => deleteIfThere(new File(Paths.document, fileUri)),
    locate(fileUri) {
      const file = new File(Paths.document, fileUri);
      return file.exists ? file.uri : null;
    },
  };
}

function deleteIfThere(entry: FileSystem.File | FileSystem.Directory): void {
  if (entry.exists) entry.delete();
}
