// Compresses a camera photo to the sizes that the rules accept.

import { AppError } from '../../../domain/appError.js';

const PHOTO_FORMAT = {
  maxSizeBytes: 512_000,
  presets: [
    { maxDimension: 1280, quality: 0.7 },
    { maxDimension: 1280, quality: 0.45 },
    { maxDimension: 800, quality: 0.4 },
  ],
};
const THUMBNAIL_FORMAT = {
  maxSizeBytes: 10_240,
  presets: [
    { maxDimension: 160, quality: 0.6 },
    { maxDimension: 120, quality: 0.4 },
    { maxDimension: 64, quality: 0.3 },
  ],
};

/** Returns the URI of a temporary copy of `photo` in the first of `presets` that fits. */
async function compressPhoto({ files, images }, photo, { maxSizeBytes, presets }) {
  for (const preset of presets) {
    const { uri } = await images.resizeJpeg(photo, preset);
    if ((await files.getSize(uri)) <= maxSizeBytes) return uri;
    await files.delete(uri);
  }
  throw new AppError('checkIn:photoTooLarge', `No preset fits maxSizeBytes ${maxSizeBytes}`);
}

/** Returns a thumbnail of `photo` as base64. */
export async function createThumbnail(device, photo) {
  const uri = await compressPhoto(device, photo, THUMBNAIL_FORMAT);
  const thumbnail = await device.files.readBase64(uri);
  await device.files.delete(uri);
  return thumbnail;
}

/** Saves a compressed copy of `photo` at `destinationUri`. */
export async function storePhoto(device, photo, destinationUri) {
  await device.files.move(await compressPhoto(device, photo, PHOTO_FORMAT), destinationUri);
}
