import { createStore } from 'zustand/vanilla'

/** How many sheets are open. Whatever would replace the screen under one waits, so that nothing typed is lost. */
export const openSheets = createStore(() => 0)

/** Returns the call for when the sheet has gone. */
export function countOpenSheet(): () => void {
  openSheets.setState(count => count + 1)
  return () => openSheets.setState(count => count - 1)
}
