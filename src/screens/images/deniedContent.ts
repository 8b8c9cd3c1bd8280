/** What the user is told when the permission of an image source is denied. */
export const DENIED_CONTENT_BY_SOURCE = {
  gallery: {
    icon: 'image-off-outline',
    title: 'Photo access is off',
    instruction: 'To choose a picture, allow Hireleaf to see your photos in system settings.',
    alternative: { source: 'camera', icon: 'camera-outline', label: 'Use the camera' },
  },
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    instruction: 'To take a picture, allow Hireleaf to use the camera in system settings.',
    alternative: { source: 'gallery', icon: 'image-outline', label: 'Use the gallery' },
  },
} as const;
