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
  poster,
  times,
  tree,
  water,
} from './poster'

const LEAF: [string, string] = ['#3f8556', '#6fae68']

function skyline(y: number, colour: string, tallest: number): Shape {
  return times(20, index => fill(colour, `M${index * 31} ${y}v-${tallest * (0.3 + index * 37 % 70 / 100)}h27V${y}Z`))
}

function yacht(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, fill('#fff', 'M0 -8V-62L30 -8ZM-4 -8V-50L-24 -8Z'), fill('#d6452f', 'M-28 -4H34L24 6H-20Z'))
}

const AIRLINER = [
  fill('#b9c8da', 'M10 -14L-40 -52H-56L-30 -10Z'),
  fill('#d6452f', 'M-100 2L-134 -40H-152L-138 12Z'),
  fill('#fff', 'M-146 8L90 -34Q130 -38 144 -22Q134 -4 100 2L-80 32Q-120 32 -146 8Z'),
  fill('#cfdbe8', 'M36 0L-50 76H-72L-22 10Z'),
  line('#8fa3bb', 15, 'M2 38L22 34'),
  times(12, index => disc('#27406e', -72 + index * 14, 8 - index * 2.45, 2.8)),
  line('#27406e', 5, 'M114 -26L128 -27'),
]

export const HANEDA = poster(
  ['#3f8fd4', '#fdebd0'],
  fuji(130, 300, 0.75, '#8a9cc6'),
  cloud(90, 80, 1),
  cloud(470, 220, 0.8),
  skyline(302, '#7188b0', 30),
  water('#2f74a8', '#8cc2e2', 300),
  fill('#6fae68', 'M0 346H600V400H0Z'),
  fill('#4b5566', 'M0 360H600V392H0Z'),
  times(8, index => line('#fff', 4, `M${14 + index * 78} 376h40`)),
  at(530, 350, 1, mirrored(
    fill('#f4f1ea', 'M0 0H14L9 -96L24 -110H0Z'),
    fill('#27406e', 'M0 -110H22L26 -126H0Z'),
    fill('#f4f1ea', 'M0 -126H28L14 -136H0Z'),
  )),
  at(330, 124, 1.1, ...AIRLINER),
)

function watchtower(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, layers(
    fill('#e3c08a', 'M-36 10L-32 -62h12v9h10v-9h12v9h10v-9h12V10Z'),
    fill('#b98f5c', 'M24 -62L44 -56L48 4L24 10Z'),
    times(2, index => fill('#5a3d2c', `M${-21 + index * 22} -20v-14a6 6 0 0 1 12 0v14Z`)),
  ))
}

export const GREAT_WALL = poster(
  ['#f2a56f', '#fdf0cf'],
  disc('#d6452f', 130, 90, 38),
  birds(220, 70, '#7a4a3a'),
  fill('#c3bfae', 'M0 180L80 130L170 176L270 120L370 160L500 90L600 140V400H0Z'),
  fill('#84a58a', 'M0 240L120 190L250 230L400 170L490 132L600 190V400H0Z'),
  line('#e3c08a', 7, 'M600 190L490 134L400 172L340 200'),
  watchtower(488, 134, 0.36),
  fill('#4d8562', 'M0 300Q130 300 220 250T350 196Q450 240 600 260V400H0Z'),
  fill('#b98f5c', 'M350 196Q290 196 230 250T100 304V346Q190 340 250 278T350 212Z'),
  line('#ecd0a0', 8, 'M346 196Q290 196 230 250T100 304'),
  watchtower(346, 206, 0.7),
  fill('#2c6349', 'M0 330Q120 310 260 370T600 330V400H0Z'),
  fill('#b98f5c', 'M100 310Q180 330 300 400H160L90 356Z'),
  line('#ecd0a0', 12, 'M110 312Q190 336 296 402'),
  watchtower(100, 346, 1.4),
  tree(520, 400, 1.2, ['#cf4a2c', '#ee8a3c']),
)

const MARBLE = '#fffaf2'
const MARBLE_SHADE = '#d3bcc0'

function pointedArch(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, fill(MARBLE_SHADE, 'M-10 0V-18Q-10 -26 0 -32Q10 -26 10 -18V0Z'))
}

function onionDome(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, layers(
    line('#d9a53c', 3, 'M0 -90V-112'),
    fill(MARBLE, 'M-38 0V-18C-64 -62 -20 -78 0 -96C20 -78 64 -62 38 -18V0Z'),
    line(MARBLE_SHADE, 2, 'M-37 -17H37'),
  ))
}

export const TAJ_MAHAL = poster(
  ['#d9839f', '#fcd9ae'],
  cloud(90, 70, 0.9, '#f8cfc4'),
  birds(470, 80, '#7d4560'),
  times(9, index => disc('#6f9478', index * 75, 276, 36)),
  ground('#5b9a62', 280),
  at(300, 266, 1, onionDome(0, -100, 1.1), mirrored(
    onionDome(72, -82, 0.42),
    fill(MARBLE, 'M0 0V-106H40V-84H104V0ZM0 0H200V16H0ZM172 0L176 -130H186L190 0Z'),
    line(MARBLE_SHADE, 2.5, 'M171 -44H191M172 -88H190M40 -2V-84M0 0H198'),
    onionDome(181, -130, 0.24),
    times(4, index => pointedArch(58 + index % 2 * 28, index < 2 ? -6 : -46, 0.95)),
  ), pointedArch(0, -2, 2.7)),
  at(300, 282, 1, mirrored(
    fill('#ecd3b0', 'M0 0H34L130 118H0Z'),
    fill('#6fb4d4', 'M0 0H18L80 118H0Z'),
    times(4, index => at(56 + index * index * 10 + index * 22, 18 + index * 32, 0.5 + index * 0.26, layers(
      fill('#1f5c4a', 'M-9 0Q-16 -30 0 -64Q16 -30 9 0Z'),
    ))),
  )),
)

function pyramid(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, layers(
    fill('#f0bd6a', 'M-150 0L0 -170L50 0Z'),
    fill('#b9743c', 'M50 0L0 -170L150 0Z'),
    line('#dba455', 1.5, 'M-119 -34H39M-89 -68H29M-59 -102H19M-29 -136H9'),
  ))
}

function camel(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, layers(
    fill('#5a3226', 'M-28 -30Q-30 -46 -16 -50Q-4 -68 10 -48Q24 -42 26 -60Q28 -68 42 -62V-56L34 -55Q34 -30 12 -28Z'),
    line('#5a3226', 4, 'M-24 -32L-28 0M-18 -32L-14 0M6 -32L2 0M12 -32L17 0'),
    fill('#d6452f', 'M-13 -57Q-4 -64 5 -55V-38H-13Z'),
  ))
}

export const GIZA = poster(
  ['#3f9ac0', '#fde6b0'],
  disc('#fff8dc', 490, 90, 42),
  pyramid(130, 280, 0.7),
  pyramid(510, 284, 0.52),
  pyramid(310, 290, 1.25),
  fill('#e9b068', 'M0 276Q160 266 320 280Q460 288 600 266V400H0Z'),
  fill('#d38d48', 'M0 360Q200 310 400 350T600 330V400H0Z'),
  camel(110, 366, 0.95),
  camel(210, 356, 0.95),
)

function mansard(x: number): Shape {
  return at(x, 326, 1, layers(
    fill('#f6e6cc', 'M0 0V-56H66V0Z'),
    fill('#5d6a8c', 'M-1 -56L8 -76H58L67 -56Z'),
    times(8, index => fill('#8792b0', `M${7 + index % 4 * 15} ${index < 4 ? -48 : -26}h7v14h-7Z`)),
  ))
}

export const PARIS = poster(
  ['#7f9fdc', '#fcdcd2'],
  cloud(110, 100, 1.1),
  cloud(470, 70, 0.8),
  birds(400, 150, '#4a4468'),
  times(3, index => mansard(index * 68 - 6) + mansard(404 + index * 68)),
  at(300, 326, 1, mirrored(
    fill(
      '#54445c',
      'M0 -306H2L6 -268Q12 -130 92 0H58Q44 -50 0 -52V-76H26L14 -124H0ZM0 -276H11V-264H0ZM0 -138H34V-126H0ZM0 -78H58V-64H0Z',
    ),
    line(
      '#a08ca0',
      1.5,
      'M0 -250L7 -232L0 -214L11 -196L0 -178L18 -160L0 -142M20 -122L35 -106L27 -96L44 -82M38 -62L60 -46L52 -34L74 -20L62 -4',
    ),
  )),
  times(2, index => tree(176 + index * 248, 332, 0.75, LEAF)),
  water('#4f7fb4', '#b4cdea', 338),
  fill('#d9c4a4', 'M0 324H600V340H0Z'),
  at(440, 380, 1, layers(
    fill('#fff', 'M-46 -8V-22H36L46 -8Z'),
    fill('#27406e', 'M-62 -8H66L54 6H-56Z'),
    times(6, index => fill('#4f7fb4', `M${-40 + index * 13} -18h8v7h-8Z`)),
  )),
)

const PATINA = '#7cc4ac'

export const NEW_YORK = poster(
  ['#33437f', '#f7b48a'],
  disc('#ffe9bd', 430, 220, 60),
  cloud(470, 70, 0.9, '#9a86ac'),
  skyline(312, '#8f7499', 130),
  fill('#4c4a7c', 'M360 312V150L378 128L380 84L382 128L400 150V312ZM490 312V190h8V166h8l4 -40l4 40h8v24h8V312Z'),
  at(14, 0, 1, skyline(312, '#4c4a7c', 84)),
  times(36, index => fill('#ffd977', `M${270 + index * 31 % 330} ${288 + index * 7 % 18}h4v5h-4Z`)),
  water('#2c3f74', '#f0b48e', 310),
  yacht(470, 366, 0.8),
  at(150, 372, 1, mirrored(
    fill('#2c6349', 'M0 14H130Q110 -6 0 -8Z'),
    fill('#cdb497', 'M0 0H64V-20H38L30 -84H36V-94H0Z'),
    fill('#94806e', 'M5 -50h10v-24h-10Z'),
  )),
  at(150, 278, 1, layers(
    line(PATINA, 11, 'M-14 -112L-28 -166'),
    fill(PATINA, 'M-28 0L-20 -114Q0 -128 20 -114L28 0Z'),
    disc(PATINA, 0, -134, 12),
    line(PATINA, 3, 'M-8 -141L-19 -150M-4 -144L-9 -159M1 -144L2 -162M6 -144L13 -158M9 -140L22 -148M-37 -172H-21'),
  )),
  at(150, 278, 1, layers(
    line('#4f9a86', 2.5, 'M14 -110Q4 -76 -19 -66M16 -70Q6 -44 -21 -36M-8 -30V-4M10 -40V-4'),
    fill('#4f9a86', 'M18 -108L38 -102L30 -70L12 -76Z'),
    fill('#ffd24a', 'M-29 -175Q-43 -184 -29 -202Q-17 -184 -29 -175Z'),
  )),
)

function stoneHouse(x: number, y: number): Shape {
  return at(x, y, 1, layers(
    fill('#d3cab4', 'M-16 0V-16L0 -32L16 -16V0Z'),
    fill('#9d9582', 'M16 0V-16H42V0Z'),
    fill('#55503f', 'M-4 0L-3 -13H3L4 0Z'),
  ))
}

export const MACHU_PICCHU = poster(
  ['#5fa8d8', '#eaf5f2'],
  fill('#9dbccc', 'M0 170L70 100L160 170L240 130L330 190L520 90L600 150V400H0Z'),
  fill('#2f6f58', 'M130 290Q190 170 226 176Q256 190 276 214Q320 50 372 48Q420 70 450 190L540 310Z'),
  fill('#1f5646', 'M372 48Q420 70 450 190L540 310H390Q404 160 372 48Z'),
  cloud(490, 226, 1.4),
  cloud(100, 226, 1.2),
  fill('#4d8c5c', 'M0 320L150 270H470L600 330V400H0Z'),
  times(5, index => at(300, 274 + index * 26, 1, mirrored(
    fill('#9d9582', `M0 0H${160 + index * 34}v26H0Z`),
    fill('#8cc56f', `M0 -2H${150 + index * 34}l12 17H0Z`),
  ))),
  times(4, index => stoneHouse(196 + index * 62, 284)),
  times(3, index => stoneHouse(280 + index * 66, 312)),
  at(100, 392, 1.25, layers(
    line('#fffaf0', 7, 'M-22 -34V0M-10 -34V0M14 -34V0M23 -34V0'),
    line('#fffaf0', 28, 'M-14 -42H14'),
    line('#fffaf0', 14, 'M22 -46V-86L34 -84'),
    line('#fffaf0', 4, 'M17 -90L15 -103M24 -90V-103M-26 -50L-34 -46'),
    fill('#d6452f', 'M-14 -57H8V-34H-14Z'),
    disc('#33282a', 28, -87, 1.6),
  )),
)

function shell(x: number, scale: number): Shape {
  return at(x, 300, scale, layers(
    fill('#fffdf7', 'M70 0Q50 -100 -60 -130Q-20 -70 0 0Z'),
    fill('#c2cdd8', 'M-60 -130Q-20 -70 0 0H-36Q-34 -70 -60 -130Z'),
    line('#e3e2da', 1.5, 'M10 -2Q6 -60 -20 -112M24 -2Q26 -50 10 -90'),
  ))
}

export const SYDNEY = poster(
  ['#2f8fd8', '#dff3fb'],
  disc('#fff6cf', 80, 70, 34),
  cloud(480, 66, 0.9),
  skyline(286, '#a9cbe2', 46),
  line('#4b5d78', 6, 'M350 256Q480 100 610 256M350 222Q480 84 610 222M320 250H610'),
  times(9, index => line('#4b5d78', 2.5, `M${376 + index * 26} 250V${153 + (index - 4) ** 2 * 2.8}`)),
  fill('#cdb497', 'M334 286L338 206H358L362 286Z'),
  water('#1f6fb0', '#86c4ea', 284),
  shell(250, 1.3),
  shell(180, 1),
  shell(116, 0.7),
  `<g transform="translate(680 0) scale(-1 1)">${shell(330, 0.65)}</g>`,
  fill('#c98f62', 'M60 298H410L424 322H44Z'),
  yacht(490, 366, 1),
  yacht(150, 378, 0.6),
)
