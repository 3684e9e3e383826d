export const PERMISSION_ICONS = {
  location: 'map-marker-outline',
  microphone: 'microphone-outline',
  camera: 'camera-outline',
  notifications: 'bell-outline',
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_ICONS);

export const CAMERA_PERMISSIONS = ['camera'];
