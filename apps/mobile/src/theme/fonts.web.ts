import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular'
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { font } from './scales'

/** True once text can be drawn: in our fonts, or in the system's if ours failed to load. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [font.regular]: BIZUDPGothic_400Regular,
    [font.bold]: BIZUDPGothic_700Bold,
    [font.figure]: Inter_700Bold,
    ...Ionicons.font,
  })
  return loaded || error !== null
}
