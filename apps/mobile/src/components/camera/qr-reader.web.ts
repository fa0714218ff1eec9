import { prepareZXingModule } from 'barcode-detector'
import { Asset } from 'expo-asset'

// The reader would otherwise fetch its WebAssembly from a CDN.
// The file must be of the version that barcode-detector pins.
const overrides = { locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri }

export function prepareQrReader(): void {
  prepareZXingModule({ overrides })
}
