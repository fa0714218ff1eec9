import type { Checkpoint, Fix } from '@health-points/rules/checkpoints'
import { passes } from '@health-points/rules/checkpoints'
import { useEffect, useEffectEvent, useState } from 'react'
import { passBook } from '@/api/passes'
import { phone } from '@/api/phone'
import { watchFixes } from '@/lib/courses/watch-fixes'
import { feelSuccess } from '@/lib/haptics'

export interface Tracking {
  /** The latest position, however inaccurate. */
  fix?: Fix
  failure?: 'noLocation' | 'notSaved'
}

/** While `active`, writes down each of the checkpoints that the phone comes within reach of. No other position is kept. */
export function useTracking(courseId: string, left: Checkpoint[], active: boolean): Tracking {
  const [tracking, setTracking] = useState<Tracking>({})

  const onFix = useEffectEvent(async (fix: Fix) => {
    setTracking({ fix })
    const reached = left.filter(checkpoint => passes(fix, checkpoint))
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
