import { MINUTE_MS } from '@health-points/rules/days'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'

/** Opens the phone's share sheet. Only the browser build answers `copied`. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}

// Android can report that sharing has ended before the chosen app has read the file. iOS waits for it.
const READING_TIME_MS = Platform.OS === 'android' ? 5 * MINUTE_MS : 0

const outbox = (): Directory => new Directory(Paths.cache, 'outbox')
let discardTimer: ReturnType<typeof setTimeout> | undefined

/** Call it at start too, for a file whose sharing the app did not live to see end. */
export function discardSharedFiles(): void {
  clearTimeout(discardTimer)
  try {
    if (outbox().exists)
      outbox().delete()
  }
  catch {
    // The next start tries again.
  }
}

/** Offers a CSV file in the share sheet. It lies in the app's private cache for only as long as that takes. */
export async function shareCsv(name: string, text: string): Promise<void> {
  discardSharedFiles()
  try {
    const file = new File(outbox(), name)
    file.create({ intermediates: true, overwrite: true })
    // As bytes, so that no conversion of the string on its way can drop the byte order mark.
    file.write(new TextEncoder().encode(text))
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
  }
  finally {
    discardTimer = setTimeout(discardSharedFiles, READING_TIME_MS)
  }
}
