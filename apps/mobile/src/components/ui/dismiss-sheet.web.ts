const TEARDOWN_DELAY_MS = 100

/** The library's teardown restyles the whole page. Hiding the sheet first lets what it covered show a frame or two sooner. */
export function dismissSheet(close: () => void): void {
  for (const part of document.querySelectorAll<HTMLElement>('[data-vaul-drawer], [data-vaul-overlay]'))
    part.style.opacity = '0'
  setTimeout(close, TEARDOWN_DELAY_MS)
}
