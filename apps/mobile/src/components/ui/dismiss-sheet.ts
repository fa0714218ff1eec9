/** The system slides the sheet away on its own thread. */
export function dismissSheet(close: () => void): void {
  close()
}
