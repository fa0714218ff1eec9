import { File } from 'expo-file-system'

export function discardFile(uri: string): void {
  new File(uri).delete()
}
