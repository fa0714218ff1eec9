/** The parts that the sample routes' pictures are drawn from, as SVG on a 600 × 400 sheet. */
export type Shape = string

export function poster([top, horizon]: [string, string], ...shapes: Shape[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 600 400">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${top}"/>
      <stop offset=".7" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="600" height="400" fill="url(#sky)"/>${shapes.join('')}</svg>`
}

export function fill(colour: string, path: string): Shape {
  return `<path d="${path}" fill="${colour}"/>`
}

export function line(colour: string, width: number, path: string): Shape {
  const rounded = 'stroke-linecap="round" stroke-linejoin="round"'
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" ${rounded}/>`
}

export function disc(colour: string, x: number, y: number, radius: number): Shape {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`
}

/** From the back to the front. */
export function layers(...shapes: Shape[]): Shape {
  return shapes.join('')
}

/** Moves shapes that were drawn around the origin. */
export function at(x: number, y: number, scale: number, ...shapes: Shape[]): Shape {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`
}

/** The shapes and their mirror image across x = 0. */
export function mirrored(...shapes: Shape[]): Shape {
  return `${shapes.join('')}<g transform="translate(.8 0) scale(-1 1)">${shapes.join('')}</g>`
}

export function times(count: number, draw: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

/** Fills the sheet from `y` down. */
export function ground(colour: string, y: number): Shape {
  return fill(colour, `M0 ${y}H600V400H0Z`)
}

export function water(colour: string, ripple: string, y: number): Shape {
  const depth = 400 - y
  const ripples = times(16, (index) => {
    const [left, top] = [index * 227 % 580, y + 10 + index * 37 % (depth - 16)]
    return line(ripple, 2.5, `M${left} ${top}h${18 + index * 13 % 34}`)
  })
  return ground(colour, y) + ripples
}

export function cloud(x: number, y: number, scale: number, colour = '#fff'): Shape {
  return at(x, y, scale, line(colour, 16, 'M-46 0H46M-18 -14H22M4 14H70'))
}

export function birds(x: number, y: number, colour: string): Shape {
  return at(x, y, 1, line(colour, 2, 'M0 0q7 -7 12 1q5 -8 12 -1M34 -16q5 -5 9 1q4 -6 9 -1M42 12q5 -5 9 1q4 -6 9 -1'))
}

export function fuji(x: number, y: number, scale: number, colour: string): Shape {
  return at(x, y, scale, layers(
    fill(colour, 'M-220 0Q-80 -40 -22 -130H22Q80 -40 220 0V40H-220Z'),
    fill(
      '#fff',
      'M-22 -130H22Q36 -108 56 -89L34 -98L26 -80L10 -97L-2 -76L-14 -97L-30 -82L-35 -98L-56 -89Q-36 -108 -22 -130Z',
    ),
  ))
}

export function pine(x: number, y: number, scale: number): Shape {
  const bough = 'M-44 0Q-40 -18 -20 -16Q-10 -30 8 -22Q34 -26 44 0Z'
  const boughs = [[-34, -78, 0.8], [40, -100, 0.9], [-14, -122, 0.85], [14, -148, 0.7]] as const
  return at(x, y, scale, layers(
    line('#4a3228', 9, 'M0 0Q16 -44 0 -76T12 -150'),
    line('#4a3228', 4, 'M4 -64L-32 -80M-2 -90L38 -102'),
    ...boughs.map(([left, top, size]) => at(left, top, size, fill('#1f5c4a', bough))),
  ))
}

export function tree(x: number, y: number, scale: number, [dark, light]: [string, string]): Shape {
  return at(x, y, scale, layers(
    line('#4a3228', 6, 'M0 0V-40'),
    disc(dark, -22, -46, 22),
    disc(dark, 22, -46, 22),
    disc(dark, 0, -62, 28),
    disc(light, -10, -68, 17),
    disc(light, 14, -56, 11),
    disc(light, -26, -48, 10),
  ))
}

export function sailBoat(x: number, y: number, scale: number): Shape {
  return at(x, y, scale, layers(
    line('#4a3228', 2, 'M0 0V-66'),
    fill('#fffaf0', 'M-20 -60H20Q27 -36 20 -12H-20Q-13 -36 -20 -60Z'),
    line('#d9cdb8', 1.2, 'M-7 -59Q0 -36 -7 -13M7 -59Q14 -36 7 -13'),
    fill('#4a3228', 'M-38 -12Q0 0 42 -14L28 5H-28Z'),
  ))
}

/** A tiled roof with upturned eaves, whose lower edge is centred on the origin. */
export function roof(halfWidth: number, colour: string): Shape {
  return mirrored(fill(
    colour,
    `M0 0H${halfWidth - 6}L${halfWidth + 4} -10Q${halfWidth - 16} -9 ${halfWidth - 26} -22H0Z`,
  ))
}

/** Someone on the road, in a sedge hat. */
export function traveller(x: number, y: number, scale: number, coat: string): Shape {
  return at(x, y, scale, layers(
    line('#33282a', 3, 'M-2 -10L-6 0M3 -10L6 0'),
    line('#33282a', 1.5, 'M12 -26L14 0'),
    fill(coat, 'M-5 -30H5L9 -9H-9Z'),
    disc('#f0c9a0', 0, -32, 4),
    fill('#e8c06a', 'M-13 -32L0 -42L13 -32Z'),
  ))
}
