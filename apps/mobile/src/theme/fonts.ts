import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'

/** True once the icons have loaded or failed to. The text fonts are built into a phone's app by app.config.ts. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(Ionicons.font)
  return loaded || error !== null
}
