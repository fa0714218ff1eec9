import { Share } from 'react-native'

/** Opens the phone's share sheet. Only the browser build answers `copied`. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}
