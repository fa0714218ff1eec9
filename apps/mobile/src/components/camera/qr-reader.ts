/** Phones read QR codes natively, with nothing to prepare. */
export function prepareQrReader(): void {}
