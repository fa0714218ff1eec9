import type { Position } from '@health-points/rules/geography'
import type { ReactNode } from 'react'
import type { LatLng, Region } from 'react-native-maps'
import type { CourseMapProps } from './route-drawing'
import { extent } from '@health-points/rules/geography'
import { Platform } from 'react-native'
import MapView, { Marker, Polyline } from 'react-native-maps'
import Svg from 'react-native-svg'
import { env } from '@/config/env'
import { stackedMarkers } from '@/lib/courses/routes'
import { useColors } from '@/theme/colors'
import { CheckpointMarker, MARKER_SIZE } from './checkpoint-marker'
import { MAP_ASPECT, RouteDrawing } from './route-drawing'

const ROOM_AROUND_ROUTE = 1.4
const CENTRE = { x: 0.5, y: 0.5 }

function coordinateOf({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng }
}

function regionAround(route: Position[]): Region {
  const [northSouth, eastWest] = [extent(route.map(({ lat }) => lat)), extent(route.map(({ lng }) => lng))]
  return {
    latitude: northSouth.middle,
    longitude: eastWest.middle,
    latitudeDelta: northSouth.span * ROOM_AROUND_ROUTE,
    longitudeDelta: eastWest.span * ROOM_AROUND_ROUTE,
  }
}

function StreetMap({ stops, passedIds, here }: CourseMapProps): ReactNode {
  const colors = useColors()
  return (
    <MapView
      style={{ aspectRatio: MAP_ASPECT }}
      initialRegion={regionAround(stops)}
      showsUserLocation={here !== undefined}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Polyline coordinates={stops.map(coordinateOf)} strokeColor={colors.accent} strokeWidth={4} />
      {stackedMarkers(stops, passedIds).map(({ stop, number, passed }, zIndex) => (
        // Android draws a marker's view into a bitmap, and a new key makes sure that it is drawn again.
        <Marker key={`${stop.id} ${passed}`} coordinate={coordinateOf(stop)} anchor={CENTRE} zIndex={zIndex}>
          <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
            <CheckpointMarker x={MARKER_SIZE / 2} y={MARKER_SIZE / 2} number={number} passed={passed} />
          </Svg>
        </Marker>
      ))}
    </MapView>
  )
}

/** Google's map crashes an Android build that has no key. Apple's needs none. */
export function CourseMap(props: CourseMapProps): ReactNode {
  return Platform.OS === 'android' && !env.hasMapsKey ? <RouteDrawing {...props} /> : <StreetMap {...props} />
}
