/** Many desktop browsers have no share sheet, so the browser build copies the text. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message)
  return 'copied'
}

// A download leaves no copy with the app.
export function discardSharedFiles(): void {}

/** The browser build downloads the file. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.download = name
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
  link.click()
  URL.revokeObjectURL(link.href)
}
