import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { phonePhotoPicker } from '@/services/device/photoPicker';

/** The phone's files: an image description by URI. */
const mockFiles = new Map();
const mockPaths = { cache: { uri: 'file:///cache/' }, document: { uri: '' } };

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths;
  },
  Directory: class {
    create = jest.fn();
  },
  File: class {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFiles.has(this.uri);
    }
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(sourceUri) {
      const image = mockFiles.get(sourceUri);
      if (image.isCorrupt) throw new Error(`${sourceUri} cannot be decoded`);
      const resize = jest.fn();
      const saveAsync = async ({ format }) => {
        const uri = `${sourceUri}.resized`;
        mockFiles.set(uri, { format, ...resize.mock.lastCall[0] });
        return { uri };
      };
      const renderAsync = async () => ({ ...image, saveAsync, release: jest.fn() });
      return { resize, renderAsync, release: jest.fn() };
    },
  },
}));

const LANDSCAPE_IMAGE = { width: 4_000, height: 3_000 };

beforeEach(() => {
  mockFiles.clear();
  mockPaths.document.uri = 'file:///documents/';
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
});

function createPickerResult(images) {
  const assets = images.map((image, index) => {
    const uri = `file:///cache/${index}.heic`;
    mockFiles.set(uri, image);
    return { uri };
  });
  return { canceled: false, assets };
}

function pickImages(...images) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(images));
  return phonePhotoPicker.pickPhotos(9);
}

it('reports a denied camera permission', async () => {
  expect(await phonePhotoPicker.takePhoto()).toBe('denied');
});

it('picks from the library while the camera is denied', async () => {
  expect(await pickImages(LANDSCAPE_IMAGE, LANDSCAPE_IMAGE)).toHaveLength(2);
});

it('returns no photo if the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotoPicker.pickPhotos(9)).toEqual([]);
});

it('moves a camera photo from the cache to the document directory', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult([LANDSCAPE_IMAGE]));

  const [photoPath] = await phonePhotoPicker.takePhoto();

  expect([...mockFiles.keys()]).toEqual([`file:///documents/${photoPath}`]);
});

it.each([
  [LANDSCAPE_IMAGE, { width: 2_048 }],
  [{ width: 3_000, height: 4_000 }, { height: 2_048 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('converts %j to a JPEG of %j', async (image, expectedSize) => {
  await pickImages(image);

  expect([...mockFiles.values()]).toEqual([{ format: 'jpeg', ...expectedSize }]);
});

it('keeps no photo of a selection in which one cannot be decoded', async () => {
  await expect(pickImages(LANDSCAPE_IMAGE, { isCorrupt: true })).rejects.toThrow();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/1.heic']);
});

it('builds the upload part after an upgrade moved the document directory', async () => {
  const [photoPath] = await pickImages(LANDSCAPE_IMAGE);
  mockPaths.document.uri = 'file:///new-container/';
  mockFiles.set(`file:///new-container/${photoPath}`, LANDSCAPE_IMAGE);

  expect(phonePhotoPicker.createUploadPart(photoPath)).toEqual({
    uri: `file:///new-container/${photoPath}`,
    name: expect.stringMatching(/\.jpg$/),
    type: 'image/jpeg',
  });
});

it('builds no upload part for a missing file', () => {
  expect(phonePhotoPicker.createUploadPart('stage-photos/missing.jpg')).toBeUndefined();
});

it('deletes photos and skips missing ones', async () => {
  const photoPaths = await pickImages(LANDSCAPE_IMAGE);

  phonePhotoPicker.deletePhotos(['stage-photos/missing.jpg', ...photoPaths]);

  expect(mockFiles.size).toBe(0);
});

it("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await phonePhotoPicker.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
