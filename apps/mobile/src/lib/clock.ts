/** The app's one source of the time. */
export const clock = {
  now: (): number => Date.now(),
}
