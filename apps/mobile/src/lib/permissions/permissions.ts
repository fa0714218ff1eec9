import type { PermissionResponse } from 'expo'
import { Camera } from 'expo-camera'
import * as Location from 'expo-location'
import * as Notifications from 'expo-notifications'

export type PermissionKind = 'notifications' | 'location' | 'camera'

/** `askable` can still show the system's prompt; `blocked` can be changed only in the phone's settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked'

const PLATFORM: Record<PermissionKind, Record<'read' | 'request', () => Promise<PermissionResponse>>> = {
  notifications: {
    read: () => Notifications.getPermissionsAsync(),
    request: () => Notifications.requestPermissionsAsync(),
  },
  location: {
    read: () => Location.getForegroundPermissionsAsync(),
    request: () => Location.requestForegroundPermissionsAsync(),
  },
  camera: { read: () => Camera.getCameraPermissionsAsync(), request: () => Camera.requestCameraPermissionsAsync() },
}

async function stateOf(answer: Promise<PermissionResponse>): Promise<PermissionState> {
  // A device or browser that lacks the feature rejects, which for the resident is the same as off.
  const { granted, canAskAgain } = await answer.catch(() => ({ granted: false, canAskAgain: false }))
  if (granted)
    return 'granted'
  return canAskAgain ? 'askable' : 'blocked'
}

export function readPermission(kind: PermissionKind): Promise<PermissionState> {
  return stateOf(PLATFORM[kind].read())
}

export function requestPermission(kind: PermissionKind): Promise<PermissionState> {
  return stateOf(PLATFORM[kind].request())
}
