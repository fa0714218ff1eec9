/** Many desktop browsers have no share sheet, so the browser build copies the text. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message)
  return 'copied'
}
