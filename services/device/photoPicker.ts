export type PhotoPicker = object;

export const phonePhotoPicker: PhotoPicker = {};
