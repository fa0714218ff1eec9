// A browser's camera leaves no file behind.
export function discardFile(_uri: string): void {}
