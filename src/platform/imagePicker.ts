import * as ExpoImagePicker from 'expo-image-picker';
import type { ImagePicker, PickedImage } from '../services/interfaces/images';

// The app crops and re-encodes the image itself: the iOS editor crops only squares.
const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: false, quality: 1 };

const API_BY_SOURCE = {
  camera: {
    getPermission: ExpoImagePicker.getCameraPermissionsAsync,
    requestPermission: ExpoImagePicker.requestCameraPermissionsAsync,
    launchPicker: ExpoImagePicker.launchCameraAsync,
  },
  gallery: {
    getPermission: ExpoImagePicker.getMediaLibraryPermissionsAsync,
    requestPermission: ExpoImagePicker.requestMediaLibraryPermissionsAsync,
    launchPicker: ExpoImagePicker.launchImageLibraryAsync,
  },
};

function getPickedImage({ assets }: ExpoImagePicker.ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType ?? null } : null;
}

export const imagePicker: ImagePicker = {
  hasPermission: async (source) => (await API_BY_SOURCE[source].getPermission()).granted,
  requestPermission: async (source) => (await API_BY_SOURCE[source].requestPermission()).granted,
  pickImage: async (source) => getPickedImage(await API_BY_SOURCE[source].launchPicker(PICKER_OPTIONS)),
  async getPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    // An error result has no assets, which leaves nothing to recover.
    return result && 'assets' in result ? getPickedImage(result) : null;
  },
};
