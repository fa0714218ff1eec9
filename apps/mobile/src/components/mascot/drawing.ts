// The mascot is a fukura-suzume, the puffed-up sparrow that stands for good fortune, in walking shoes.
// It is SVG markup so that the app and the icon script draw the same bird.

const BROWN = '#A85A2E'
const DARK_BROWN = '#7A3B1C'
const TAN = '#D9955A'
const CREAM = '#FFF6E6'
const INK = '#33221B'
const AMBER = '#F5A524'
const RED = '#E2483D'
const BLUE = '#1D4ED8'

const BODY = 'M100 26C140 26 164 56 167 98C170 140 144 166 100 166C56 166 30 140 33 98C36 56 60 26 100 26Z'
const TUFT = 'M92 30C86 22 88 14 94 11C95 17 98 20 101 22C103 15 109 12 115 14C110 19 109 25 109 30Z'
const WING = 'M46 100C26 102 12 122 12 146Q19 149 24 143Q30 149 36 141Q45 143 54 120Z'
const SHOE = 'M64 186C62 177 70 174 77 172L79 168H92C95 174 95 180 94 186Z'
const LEG_AND_SOLE = 'M83 160H89V172H83ZM63 186H95V190H63Z'
const CROWN = 'M33 98C36 56 60 26 100 26C140 26 164 56 167 98'
const BROW = 'C160 76 146 62 129 62C115 62 105 71 100 82C95 71 85 62 71 62C54 62 40 76 33 98Z'
const RAISED = 'translate(3 6) rotate(102 44 106)'
const MIRRORED = 'translate(200 0) scale(-1 1)'

const pair = (left: string): string => `${left}<g transform="${MIRRORED}">${left}</g>`

function wings(left: string, cheering: boolean): string {
  return pair(cheering ? `<g transform="${RAISED}">${left}</g>` : left)
}

/** The outline alone, which keeps the bird clear of any photo behind it. */
function silhouette(cheering: boolean): string {
  return `<g fill="#fff" stroke="#fff" stroke-width="9" stroke-linejoin="round">
    <path d="${BODY}"/>
    <path d="${TUFT}"/>
    ${wings(`<path d="${WING}"/>`, cheering)}
    ${pair(`<path d="${SHOE}"/><path d="${LEG_AND_SOLE}"/>`)}
  </g>`
}

const FEET = pair(`
  <path d="M86 160V172" stroke="${DARK_BROWN}" stroke-width="5"/>
  <path d="${SHOE}" fill="${RED}"/>
  <path d="M74 175L77 179M80 173L83 177" stroke="#fff" stroke-width="2" stroke-linecap="round"/>
  <rect x="62" y="184" width="34" height="6" rx="3" fill="#E9DFD0"/>`)

const FEATHERS = `
  <path d="${WING}" fill="${BROWN}"/>
  <path d="M31 117Q24 126 22 135M39 122Q35 127 33 133"
    fill="none" stroke="${TAN}" stroke-width="3.5" stroke-linecap="round"/>`

const PLUMAGE = `
  <path d="${TUFT}" fill="${BROWN}"/>
  <path d="${BODY}" fill="${CREAM}"/>
  <path d="M36 126C44 152 67 166 100 166C133 166 156 152 164 126C150 146 128 155 100 155C72 155 50 146 36 126Z"
    fill="#F3DFC0"/>
  <path d="${CROWN}${BROW}" fill="${BROWN}"/>
  <path d="M66 46Q74 39 85 37" fill="none" stroke="${TAN}" stroke-width="4" stroke-linecap="round"/>
  ${pair(`<ellipse cx="58" cy="100" rx="10" ry="7.5" fill="#F7A996"/>`)}
  <path d="M33 107Q100 126 167 107Q167 115 164 122Q100 143 36 122Q33 115 33 107Z" fill="${BLUE}"/>
  <path d="M126 126L140 123L152 148L138 154Z" fill="#173CA8"/>
  <path d="M118 124L134 122L132 160L115 158Z" fill="${BLUE}"/>
  <path d="M116 147L132.5 149M115.5 153L132.3 155" stroke="#fff" stroke-width="2.5"/>
  <rect x="117" y="113" width="20" height="19" rx="8" fill="#3F6FF0" transform="rotate(-8 127 122)"/>`

const CALM_FACE = `
  <g fill="${INK}">${pair('<ellipse cx="75" cy="86" rx="6.5" ry="7.5"/>')}</g>
  <g fill="#fff"><circle cx="77" cy="83" r="2.4"/><circle cx="127" cy="83" r="2.4"/></g>
  <path d="M90 95Q100 85 110 95Q105 105 100 106Q95 105 90 95Z" fill="${AMBER}"/>
  <path d="M91 95.5Q100 100 109 95.5" fill="none" stroke="#C97A0E" stroke-width="1.6" stroke-linecap="round"/>`

const CHEERING_FACE = `
  ${pair(`<path d="M67 89Q75 77 83 89" fill="none" stroke="${INK}" stroke-width="4.5" stroke-linecap="round"/>`)}
  <path d="M90 95H110Q108 112 100 112Q92 112 90 95Z" fill="${AMBER}"/>
  <path d="M93 96H107Q105 107 100 107Q95 107 93 96Z" fill="#B8352B"/>
  <path d="M89 95Q100 83 111 95Q100 101 89 95Z" fill="${AMBER}"/>`

const SPARKLES = `<g fill="#FFC933" stroke="#fff" stroke-width="2.5" stroke-linejoin="round">
  <path d="M30 14Q32 28 44 30Q32 32 30 46Q28 32 16 30Q28 28 30 14Z"/>
  <path d="M164 8Q166 19 175 21Q166 23 164 34Q162 23 153 21Q162 19 164 8Z"/>
  <path d="M184 34Q185 42 192 43Q185 44 184 52Q183 44 176 43Q183 42 184 34Z"/>
</g>`

export function mascotSvg(cheering: boolean): string {
  const face = cheering ? CHEERING_FACE + SPARKLES : CALM_FACE
  const parts = [silhouette(cheering), FEET, wings(FEATHERS, cheering), PLUMAGE, face]
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${parts.join('')}</svg>`
}
