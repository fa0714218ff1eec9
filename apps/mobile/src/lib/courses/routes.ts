import type { Stop, WalkedCourse } from '@health-points/rules/api/courses'
import type { Checkpoint } from '@health-points/rules/checkpoints'
import type { SplitStops } from '@health-points/rules/virtual-walk'
import { checkpointsLeft, checkpointsOpen } from '@health-points/rules/checkpoints'
import { splitStops } from '@health-points/rules/virtual-walk'

export function activeRoute(courses: WalkedCourse[] = []): WalkedCourse | undefined {
  return courses.find(({ kind, progress }) => kind === 'virtual' && progress?.status === 'active')
}

export function lastFinishedRoute(courses: WalkedCourse[] = []): WalkedCourse | undefined {
  const finishedAtMs = ({ progress }: WalkedCourse): number => Date.parse(progress?.finishedAt ?? '')
  const finished = courses.filter(({ kind, progress }) => kind === 'virtual' && progress?.finishedAt)
  return finished.sort((one, other) => finishedAtMs(other) - finishedAtMs(one))[0]
}

/** On a finished route, the stops that count as ahead are those that were added afterwards. */
export function splitRoute({ stops, progress }: WalkedCourse): SplitStops<Stop> {
  if (!progress)
    return { reached: [], ahead: stops }
  if (progress.checkpointsHit.length === 0)
    return splitStops(stops, progress.metersDone)
  const ahead = checkpointsLeft(stops, progress.checkpointsHit)
  return { reached: stops.filter(stop => !ahead.includes(stop)), ahead }
}

interface Marker {
  stop: Checkpoint
  number: number
  passed: boolean
}

/** A map's markers from the lowest up. Where a loop's start and goal meet, the one that matters now lies on top. */
export function stackedMarkers(stops: Checkpoint[], passedIds: number[]): Marker[] {
  const open = checkpointsOpen(stops, passedIds)
  const height = ({ stop, passed }: Marker): number => open.includes(stop) ? 2 : Number(passed)
  const markers = stops.map((stop, index) => ({ stop, number: index + 1, passed: passedIds.includes(stop.id) }))
  return markers.sort((one, other) => height(one) - height(other))
}
