import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const nativePicker = jest.requireMock('expo-image-picker');
const PICKED_IMAGE = { uri: 'file:///cache/ImagePicker/1.heic', mimeType: 'image/heic' };
const PICKER_RESULT = { canceled: false, assets: [{ ...PICKED_IMAGE, width: 4000, height: 3000 }] };

afterEach(() => jest.resetAllMocks());

describe.each([
  ['camera', 'getCameraPermissionsAsync', 'requestCameraPermissionsAsync', 'launchCameraAsync'],
  ['gallery', 'getMediaLibraryPermissionsAsync', 'requestMediaLibraryPermissionsAsync', 'launchImageLibraryAsync'],
] as const)('the %s', (source, getMethod, requestMethod, launchMethod) => {
  it('reads its permission', async () => {
    nativePicker[getMethod].mockResolvedValue({ granted: true });

    expect(await imagePicker.hasPermission(source)).toBe(true);
  });

  it('reports a denied permission request', async () => {
    nativePicker[requestMethod].mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await imagePicker.requestPermission(source)).toBe(false);
  });

  it('picks an image without the system editor', async () => {
    nativePicker[launchMethod].mockResolvedValue(PICKER_RESULT);

    expect(await imagePicker.pickImage(source)).toEqual(PICKED_IMAGE);
    expect(nativePicker[launchMethod]).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: false,
      quality: 1,
    });
  });

  it('resolves to null on cancel', async () => {
    nativePicker[launchMethod].mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImage(source)).toBeNull();
  });
});

it('returns the image that was picked while the activity was destroyed', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await imagePicker.getPendingImage()).toEqual(PICKED_IMAGE);
});

it.each([null, { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }])(
  'has no pending image for %j',
  async (result) => {
    nativePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImage()).toBeNull();
  },
);
