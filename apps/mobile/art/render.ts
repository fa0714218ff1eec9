// Renders the scenery and the icons into src/assets. It overwrites any photos that a city has put there.
import { Buffer } from 'node:buffer'
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { mascotSvg } from '../src/components/mascot/drawing'

const ICON_GROUND = '#FFD66B'
const ICON_SIZE = 1024

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url))

async function renderScenery(season: string): Promise<void> {
  const stylesheet = await readFile(here(`${season}.css`), 'utf8')
  await sharp(here('town.svg'), { density: 144, svg: { stylesheet } })
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(here(`../src/assets/scenery/${season}.jpg`))
}

/** The mascot in the middle of a clear square, of which it fills `share`. */
function mascotOnSquare(share: number): ReturnType<typeof sharp> {
  const margin = Math.round(ICON_SIZE * (1 - share) / 2)
  return sharp(Buffer.from(mascotSvg(false)))
    .resize(ICON_SIZE - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'transparent' })
}

async function renderIcons(): Promise<void> {
  const icon = (name: string): string => here(`../src/assets/icons/${name}.png`)
  await sharp(await mascotOnSquare(0.86).toBuffer()).flatten({ background: ICON_GROUND }).toFile(icon('icon'))
  await sharp(icon('icon')).resize(96).toFile(icon('favicon'))
  await mascotOnSquare(1).toFile(icon('splash'))
  // Android may mask away all but the central 61%.
  await mascotOnSquare(0.58).toFile(icon('adaptive-foreground'))
  // Android tints this one and reads only its opacity, so the bird's dark parts become holes.
  const onBlack = await sharp(icon('adaptive-foreground')).flatten({ background: '#000' }).toBuffer()
  const opacity = await sharp(onBlack).greyscale().linear(8, -1100).toColourspace('b-w').toBuffer()
  const white = sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: '#fff' } })
  await white.joinChannel(opacity).png().toFile(icon('adaptive-monochrome'))
}

void Promise.all([renderIcons(), ...['spring', 'summer', 'autumn', 'winter'].map(renderScenery)])
