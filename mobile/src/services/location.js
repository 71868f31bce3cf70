import { AppError } from '@xincheng/domain';
import * as Location from 'expo-location';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

async function readPosition() {
  const knownPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return knownPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

/** Resolves to `{ latitude, longitude }`. Rejects with `location_denied` or `location_unavailable`. */
async function getCoordinates() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new AppError('location_denied', 'Location permission was not granted');

  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No position in ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
  });
  try {
    return (await Promise.race([readPosition(), timeout])).coords;
  } catch (error) {
    throw new AppError('location_unavailable', error.message);
  } finally {
    clearTimeout(timer);
  }
}

export const location = { getCoordinates };
