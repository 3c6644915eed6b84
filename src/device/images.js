import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const images = {
  /** Saves a copy whose longer side is at most `maxDimension` pixels. `quality` is 0–1. */
  async resizeJpeg({ uri, width, height }, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxDimension) {
      context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // The native bitmaps would otherwise stay allocated until the next garbage collection.
    context.release();
    image.release();
    return { uri: result.uri, width: result.width, height: result.height };
  },
};
