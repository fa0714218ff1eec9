import { getAndroidId } from 'expo-application'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store'
import { Platform } from 'react-native'

const KEY = 'device-id'
/** Readable by a background task, and left out of whatever is restored to another phone. */
const KEPT_HERE = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** A secret that outlives a reinstall and stays on this phone. */
export async function lastingId(): Promise<string> {
  // Android empties its secure store with the app, so there the id comes from the system's id for this app's signer.
  const androidId = Platform.OS === 'android' && getAndroidId()
  if (androidId)
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, `health-points ${androidId}`)

  const kept = getItem(KEY, KEPT_HERE)
  if (kept)
    return kept
  const id = randomUUID()
  setItem(KEY, id, KEPT_HERE)
  return id
}
