import type { Fix } from '@health-points/rules/checkpoints'
import { Accuracy, watchPositionAsync } from 'expo-location'

// At walking pace this gives many fixes within a checkpoint's circle. They keep coming while the resident stands still.
const OPTIONS = { accuracy: Accuracy.Highest, timeInterval: 2000, distanceInterval: 0 }

/** Follows the phone while the app is in front, until the returned function is called. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watch = watchPositionAsync(OPTIONS, ({ coords: { latitude, longitude, accuracy } }) => {
    // A missing or negative accuracy is how the platforms mark a position that cannot be trusted.
    onFix({ lat: latitude, lng: longitude, accuracyM: accuracy === null || accuracy < 0 ? Infinity : accuracy })
  }, onFailure).catch(onFailure)
  return () => void watch.then(subscription => subscription?.remove())
}
