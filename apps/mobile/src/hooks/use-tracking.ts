import type { Checkpoint, Fix } from '@health-points/rules/checkpoints'
import { passes } from '@health-points/rules/checkpoints'
import { Accuracy, watchPositionAsync } from 'expo-location'
import { useEffect, useEffectEvent, useState } from 'react'
import { passBook } from '@/api/passes'
import { phone } from '@/api/phone'
import { feelSuccess } from '@/lib/haptics'

// At walking pace this gives many fixes within a checkpoint's circle. They keep coming while the resident stands still.
const OPTIONS = { accuracy: Accuracy.Highest, timeInterval: 2000, distanceInterval: 0 }

/** Follows the phone while the app is in front, until the returned function is called. */
function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void): () => void {
  const watch = watchPositionAsync(OPTIONS, ({ coords: { latitude, longitude, accuracy } }) => {
    // A missing or negative accuracy is how the platforms mark a position that cannot be trusted.
    onFix({ lat: latitude, lng: longitude, accuracyM: accuracy === null || accuracy < 0 ? Infinity : accuracy })
  }, onFailure).catch(onFailure)
  return () => void watch.then(subscription => subscription?.remove())
}

export interface Tracking {
  /** The latest position, however inaccurate. */
  fix?: Fix
  failure?: 'noLocation' | 'notSaved'
}

/** While `active`, writes down each open checkpoint that the phone comes within reach of. No other position is kept. */
export function useTracking(courseId: string, open: Checkpoint[], active: boolean): Tracking {
  const [tracking, setTracking] = useState<Tracking>({})

  const onFix = useEffectEvent(async (fix: Fix) => {
    setTracking({ fix })
    const reached = open.filter(checkpoint => passes(fix, checkpoint))
    if (reached.length === 0)
      return
    await passBook.add(courseId, reached.map(({ id }) => id), fix)
    feelSuccess()
    phone.sync.runSoon(0)
  })

  useEffect(() => {
    if (!active)
      return
    const stop = watchFixes(
      fix => void onFix(fix).catch(() => setTracking({ fix, failure: 'notSaved' })),
      () => setTracking({ failure: 'noLocation' }),
    )
    return () => {
      stop()
      setTracking({})
    }
  }, [active])

  return tracking
}
