import type { Shape } from './poster'
import {
  at,
  birds,
  cloud,
  disc,
  fill,
  fuji,
  ground,
  layers,
  line,
  mirrored,
  pine,
  poster,
  roof,
  sailBoat,
  times,
  traveller,
  tree,
  water,
} from './poster'

const BLOSSOM: [string, string] = ['#f2a3b8', '#fcd3de']
const MAPLE: [string, string] = ['#cf4a2c', '#ee8a3c']
const LEAF: [string, string] = ['#3f8556', '#6fae68']
const INDIGO = '#27406e'
const VERMILION = '#d6452f'
const TILE = '#3b4658'

/** A wooden bridge across the whole sheet, `rise` higher in the middle than at the banks. */
function archedBridge(y: number, rise: number, timber: string): Shape {
  const deck = (x: number): number => y - rise * (1 - ((x - 300) / 320) ** 2)
  const arc = (lift: number): string => `M-20 ${y - lift}Q300 ${y - lift - 2 * rise} 620 ${y - lift}`
  const pier = (x: number): Shape => layers(
    line('#4a3228', 7, `M${x - 12} ${deck(x)}V${y + 62}M${x + 12} ${deck(x)}V${y + 62}`),
    line('#4a3228', 4, `M${x - 20} ${y + 30}h40`),
  )
  const post = (x: number): Shape => at(x, deck(x), 1, layers(
    line(timber, 7, 'M0 0V-28'),
    fill('#3f7f74', 'M-4 -29Q-9 -37 0 -44Q9 -37 4 -29Z'),
  ))
  return layers(
    times(5, index => pier(60 + index * 120)),
    line(timber, 14, arc(0)),
    line(timber, 4, arc(14) + arc(24)),
    times(7, index => post(30 + index * 90)),
  )
}

function storehouse(x: number, y: number): Shape {
  return at(x, y, 1, layers(
    fill('#fffaf0', 'M-26 0V-44L0 -62L26 -44V0Z'),
    line(TILE, 7, 'M-30 -42L0 -63L30 -42'),
    fill(TILE, 'M-26 0V-14H26V0ZM-5 -42h10v12h-10Z'),
  ))
}

export const NIHONBASHI = poster(
  ['#f08f6e', '#fde7bd'],
  disc('#fff4d6', 130, 110, 44),
  fuji(410, 200, 0.95, '#7b7fb0'),
  cloud(250, 92, 0.9, '#fdd9b5'),
  ground('#b9a58f', 198),
  times(10, index => storehouse(20 + index * 62, 250)),
  water('#2f6496', '#7fb0d4', 250),
  traveller(200, 266, 1.5, INDIGO),
  traveller(345, 264, 1.5, VERMILION),
  traveller(432, 272, 1.5, '#3f7f74'),
  archedBridge(318, 50, '#c48a4e'),
)

export const SHINAGAWA = poster(
  ['#6fb1dc', '#fdeed2'],
  disc('#f2704f', 420, 196, 46),
  cloud(470, 80, 1),
  birds(290, 110, INDIGO),
  water('#2f74a8', '#8cc2e2', 208),
  sailBoat(330, 232, 0.55),
  sailBoat(540, 250, 0.8),
  sailBoat(440, 330, 1.6),
  fill('#5b9a62', 'M0 150Q110 140 190 232L0 300Z'),
  fill('#ecd3a0', 'M0 250Q120 210 214 230Q190 300 330 400H0Z'),
  times(3, index => at(138 - index * 42, 250 + index * 42, 0.8 + index * 0.25, layers(
    fill('#a9713f', 'M-36 0V-32H36V0Z'),
    fill(INDIGO, 'M-24 -28h48v14h-48Z'),
    at(0, -30, 1, roof(48, TILE)),
  ))),
  tree(40, 190, 1.1, BLOSSOM),
  tree(108, 192, 0.7, BLOSSOM),
  traveller(196, 366, 1.5, VERMILION),
)

function keepStorey(y: number, halfWidth: number): Shape {
  const windows = times(Math.floor(halfWidth / 20), index => fill(TILE, `M${6 + index * 19} -24h8v13h-8Z`))
  return at(0, y, 1, layers(
    mirrored(fill('#fffdf7', `M0 0H${halfWidth}V-40H0Z`), windows),
    at(0, -34, 1, roof(halfWidth + 20, TILE)),
  ))
}

export const ODAWARA = poster(
  ['#62aee0', '#e2f3fa'],
  cloud(100, 90, 1.1),
  cloud(490, 130, 0.8),
  fill('#9cc3cf', 'M0 270Q90 180 200 250T420 240T600 230V400H0Z'),
  at(300, 280, 1, layers(
    mirrored(
      fill('#948d84', 'M0 0H104Q110 50 140 84H0Z'),
      line('#767068', 2, 'M0 20H106M0 42H114M0 62H124M30 0V20M76 0V20M52 20V42M96 20V42M24 42V62M74 42V62'),
    ),
    keepStorey(0, 98),
    keepStorey(-56, 74),
    keepStorey(-112, 52),
  )),
  at(300, 112, 1, mirrored(fill(TILE, 'M0 2H47L40 -16H0Z'), line('#e2b13c', 5, 'M36 -17q8 -4 3 -14'))),
  times(2, index => at(300, 242 - index * 56, 1 - index * 0.2, layers(
    fill('#fffdf7', 'M-36 0L0 -24L36 0Z'),
    line(TILE, 6, 'M-42 1Q-16 -10 0 -26Q16 -10 42 1'),
  ))),
  ground('#6fae68', 356),
  tree(60, 392, 2, BLOSSOM),
  tree(168, 400, 1.2, BLOSSOM),
  tree(545, 396, 2.1, BLOSSOM),
  tree(432, 404, 1.1, BLOSSOM),
)

export const HAKONE = poster(
  ['#5aa5dc', '#e6f4fa'],
  fuji(230, 200, 1.1, '#6f8fc0'),
  cloud(470, 70, 0.9),
  fill('#5f9c86', 'M0 170Q70 140 160 200T340 196Q430 120 600 130V260H0Z'),
  fill('#2f6f58', 'M250 258Q400 230 470 170Q540 130 600 150V262Z'),
  water('#2b6ca3', '#7db6dc', 254),
  times(6, index => at(440 + index * 30, 262, 0.8 + index * 0.14, fill('#1c4f41', 'M-20 0L0 -80L20 0Z'))),
  sailBoat(110, 296, 0.6),
  at(400, 352, 1.05, mirrored(
    line('#8f4a55', 9, 'M44 12v6M44 28v2'),
    fill(VERMILION, 'M38 0H52L46 -112H35ZM0 -92H66V-81H0ZM0 -112H5V-90H0ZM0 -108H68L74 -122H0Z'),
    fill('#2a2628', 'M0 -118Q50 -118 80 -124L84 -135Q50 -127 0 -127ZM36 -12H54V4H36Z'),
  )),
)

export const SATTA_PASS = poster(
  ['#4f97d1', '#fdebd0'],
  fuji(380, 226, 1.3, '#5d7db5'),
  cloud(500, 190, 0.8),
  cloud(250, 66, 0.7),
  fill('#6f9f94', 'M100 240Q220 190 330 224T600 222V250H100Z'),
  water('#245f9a', '#79b4dc', 238),
  sailBoat(420, 300, 0.7),
  sailBoat(520, 272, 0.45),
  fill('#f4f9fb', 'M170 238H232Q210 290 300 330T370 400H170Z'),
  fill('#4d8c5c', 'M0 110Q120 130 200 240Q200 300 280 336T340 400H0Z'),
  fill('#2f6b4c', 'M0 220Q130 250 230 400H0Z'),
  pine(70, 290, 1.35),
  traveller(178, 290, 1.2, VERMILION),
  times(2, index => at(40 + index * 96, 420, 1.1, layers(
    tree(0, 0, 1, LEAF),
    times(6, fruit => disc('#f7a028', -30 + fruit * 12, -44 - fruit * 19 % 34, 4.5)),
  ))),
)

export const OI_RIVER = poster(
  ['#7cbde2', '#f2f7e4'],
  disc('#fffbe6', 490, 70, 32),
  cloud(130, 70, 1),
  fill('#9dbfc4', 'M0 170L90 120L190 160L300 104L420 160L520 128L600 160V240H0Z'),
  fill('#5b9f5a', 'M0 200Q200 150 380 172T600 160V240H0Z'),
  times(3, index => line(
    '#8cc56f',
    5,
    `M0 ${208 + index * 12}Q200 ${160 + index * 15} 380 ${182 + index * 14}T600 ${172 + index * 16}`,
  )),
  water('#4a92c0', '#b2dcee', 230),
  fill('#e6dabb', 'M0 262Q120 246 230 268Q110 290 0 286ZM600 310Q470 312 390 356Q500 384 600 372Z'),
  times(9, (index) => {
    const nearness = 0.76 ** index
    return at(500 - 400 * nearness, 212 + 108 * nearness, nearness, layers(
      line('#5a3d2c', 9, 'M-44 0L-52 96M58 0L66 96'),
      line('#5a3d2c', 5, 'M-48 56H62'),
    ))
  }),
  fill('#8a5c38', 'M486 217L90 352V366L486 220Z'),
  fill('#d6a869', 'M474 216H486L90 354L-60 340Z'),
  line('#8a5c38', 3, 'M474 214L-60 330'),
  traveller(170, 306, 1.7, INDIGO),
  traveller(330, 260, 0.95, VERMILION),
)

export const MIYA_FERRY = poster(
  ['#4c4f8f', '#f9b583'],
  disc('#fff0c4', 400, 226, 48),
  cloud(480, 110, 1, '#e8a9a0'),
  birds(300, 130, '#35335f'),
  fill('#7a6494', 'M230 246Q300 206 370 240T600 220V250H230Z'),
  water('#3c4c86', '#f6bd8e', 244),
  sailBoat(450, 340, 1.6),
  sailBoat(320, 272, 0.6),
  fill('#5d5866', 'M0 320H250L276 400H0Z'),
  line('#47434f', 2, 'M0 346H257M0 372H266M60 322V346M170 322V346M110 346V372M214 346V372M50 372V400M160 372V400'),
  at(150, 320, 1, layers(
    mirrored(
      fill('#8b8590', 'M0 0H56L48 -28H0Z'),
      fill('#4a3228', 'M0 -28H40Q26 -70 25 -120H0ZM0 -118H36V-126H0Z'),
      fill('#ffd977', 'M0 -126H26V-168H0Z'),
      line('#4a3228', 3, 'M26 -126V-168M9 -126V-168M0 -147H26'),
    ),
    at(0, -166, 1.2, roof(42, '#2b2a40')),
    disc('#2b2a40', 0, -197, 7),
  )),
  pine(30, 324, 1.2),
)

function townHouse(x: number, wall: string, curtain: string): Shape {
  const lattice = (left: number, top: number, height: number): Shape =>
    times(8, index => line('#3d2a22', 2.5, `M${left + index * 7} ${top}v${height}`))
  return at(x, 330, 1, layers(
    fill(wall, 'M-72 -70V-130H72V-70Z'),
    fill('#8a5c38', 'M-72 0V-72H72V0Z'),
    fill('#f7d58a', 'M-62 -56h54v40h-54Z'),
    lattice(-60, -56, 40),
    lattice(-25, -116, 16),
    fill('#3d2a22', 'M8 0V-60H60V0Z'),
    fill(curtain, 'M6 -60h27v30h-27ZM35 -60h27v30h-27Z'),
    at(0, -64, 1, roof(78, TILE)),
    at(0, -124, 1.3, roof(60, TILE)),
  ))
}

export const SEKI = poster(
  ['#7fb4d6', '#fbeccb'],
  cloud(460, 56, 0.9),
  fill('#93a5bd', 'M0 130L80 84L170 124L280 60L400 130L500 100L600 140V300H0Z'),
  fill('#5f8a78', 'M0 170Q140 110 280 160T600 150V340H0Z'),
  tree(150, 214, 1.2, MAPLE),
  tree(454, 212, 1.1, MAPLE),
  ground('#dfc79a', 328),
  townHouse(74, '#fffaf0', INDIGO),
  townHouse(226, '#e8d5ae', VERMILION),
  townHouse(378, '#fffaf0', '#3f7f74'),
  townHouse(530, '#e8d5ae', INDIGO),
  traveller(180, 384, 1.7, INDIGO),
  traveller(420, 378, 1.6, VERMILION),
)

export const SANJO_BRIDGE = poster(
  ['#e98b6a', '#fde9c0'],
  disc('#fff6dc', 190, 100, 38),
  birds(260, 70, '#7a3f3a'),
  fill('#b98a94', 'M0 170Q80 110 190 150T400 130T600 140V280H0Z'),
  fill('#7d6a80', 'M0 210Q140 170 280 204T600 180V280H0Z'),
  at(460, 236, 0.9, layers(
    line('#33283a', 4, 'M0 -150V-206'),
    times(5, index => at(0, -index * 31, 1 - index * 0.08, layers(
      fill('#a8402e', 'M-22 0V-22H22V0Z'),
      at(0, -16, 0.8, roof(58, '#33283a')),
    ))),
  )),
  times(7, index => tree(10 + index * 96, 272, 0.75 + index % 2 * 0.2, MAPLE)),
  water('#3d6f9c', '#a5c9e0', 262),
  traveller(255, 288, 1.5, INDIGO),
  traveller(345, 288, 1.5, '#3f7f74'),
  archedBridge(318, 24, '#d9ab6c'),
)
