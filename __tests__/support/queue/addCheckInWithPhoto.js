import { addTestCheckIn } from '../task/taskFixtures.js';

const PHOTO_DIMENSION = 1280;

/** Saves a check-in to `task` whose compressed photo is `bytes`, and returns its ID. */
export function addCheckInWithPhoto(services, { task, bytes }) {
  const { files, images } = services.device;
  images.resizeJpeg = async (photo, { maxDimension }) => {
    const content = maxDimension === PHOTO_DIMENSION ? bytes : 'thumbnail';
    return { uri: await files.writeTemporaryFile('jpg', content) };
  };
  return addTestCheckIn(services, task);
}
