// The browser build is for trying the app, and Bugsnag's Expo library does not load there.
export function startCrashReports(): void {}

export function reportCrash(error: Error): void {
  console.error(error)
}
