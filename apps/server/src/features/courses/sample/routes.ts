import type { CourseKind } from '@health-points/rules/courses'
import * as tokaido from './tokaido-posters'
import * as world from './world-posters'

interface SampleStop {
  name: string
  lat: number
  lng: number
  atM: number
  caption?: string
  /** SVG. */
  picture?: string
}

interface SampleCourse {
  kind: CourseKind
  name: string
  points: number
  stops: SampleStop[]
}

const RIVERSIDE: SampleCourse = {
  kind: 'real',
  name: '川辺の道',
  points: 20,
  stops: [
    { name: '市民広場', lat: 35.7040, lng: 139.3950, atM: 0 },
    { name: '桜並木', lat: 35.7076, lng: 139.3912, atM: 600 },
    { name: '水車小屋', lat: 35.7124, lng: 139.3921, atM: 1200 },
    { name: '野鳥の池', lat: 35.7131, lng: 139.3978, atM: 1800 },
    { name: 'あずまや', lat: 35.7087, lng: 139.3994, atM: 2400 },
  ],
}

const WOODLAND: SampleCourse = {
  kind: 'real',
  name: '森の道',
  points: 30,
  stops: [
    { name: '森の入口', lat: 35.7660, lng: 139.3640, atM: 0 },
    { name: '湧き水の沢', lat: 35.7702, lng: 139.3668, atM: 700 },
    { name: '大けやき', lat: 35.7689, lng: 139.3731, atM: 1400 },
    { name: '見晴らし台', lat: 35.7738, lng: 139.3769, atM: 2200 },
    { name: '竹林の小道', lat: 35.7712, lng: 139.3828, atM: 3000 },
    { name: '足湯', lat: 35.7668, lng: 139.3809, atM: 3600 },
  ],
}

/** Distances are along the old road from Nihonbashi, to the nearest kilometre or so. */
const TOKAIDO: SampleCourse = {
  kind: 'virtual',
  name: '東海道',
  points: 100,
  stops: [
    {
      name: '日本橋',
      lat: 35.6841,
      lng: 139.7745,
      atM: 0,
      picture: tokaido.NIHONBASHI,
      caption: '五街道の起点です。昔の旅人は、夜明け前にこの橋を渡りました。京都まで、ゆっくりまいりましょう。',
    },
    {
      name: '品川宿',
      lat: 35.6177,
      lng: 139.7435,
      atM: 8000,
      picture: tokaido.SHINAGAWA,
      caption: '最初の宿場に着きました。当時は街道のすぐ脇まで海が迫り、沖を行く帆かけ船が見えました。',
    },
    {
      name: '小田原城',
      lat: 35.2509,
      lng: 139.1535,
      atM: 81_000,
      picture: tokaido.ODAWARA,
      caption: '白い天守が迎える城下町です。旅人はここでひと晩休み、あすの箱根越えに備えました。',
    },
    {
      name: '箱根・芦ノ湖',
      lat: 35.1922,
      lng: 139.0262,
      atM: 98_000,
      picture: tokaido.HAKONE,
      caption: '石畳の坂を登りきると、湖の向こうに富士山が見えます。関所を抜ければ、あとは下り道です。',
    },
    {
      name: 'さった峠',
      lat: 35.0722,
      lng: 138.5411,
      atM: 156_000,
      picture: tokaido.SATTA_PASS,
      caption: 'みかん畑の道から、駿河湾と富士山を一望できます。歌川広重も、この眺めを描きました。',
    },
    {
      name: '大井川・蓬莱橋',
      lat: 34.8244,
      lng: 138.1868,
      atM: 205_000,
      picture: tokaido.OI_RIVER,
      caption: '江戸時代には橋がなく、肩車で渡った大河です。明治に架けられた長い木の橋の先には、茶畑が広がります。',
    },
    {
      name: '宮の渡し',
      lat: 35.1177,
      lng: 136.9063,
      atM: 349_000,
      picture: tokaido.MIYA_FERRY,
      caption: '熱田神宮の門前にある船着き場です。常夜灯に見送られ、桑名まで七里の海を渡ります。',
    },
    {
      name: '関宿',
      lat: 34.8524,
      lng: 136.3917,
      atM: 416_000,
      picture: tokaido.SEKI,
      caption: '格子戸の町家が、今も軒を連ねています。この先の鈴鹿峠を越えれば、近江の国です。',
    },
    {
      name: '京都・三条大橋',
      lat: 35.0090,
      lng: 135.7718,
      atM: 492_000,
      picture: tokaido.SANJO_BRIDGE,
      caption: '鴨川を渡って、ついに京の都です。日本橋からの長い道のり、おつかれさまでした。',
    },
  ],
}

/** Walking the whole way would take twenty years, so only the walk to each sight is counted, at its real length. */
const AROUND_THE_WORLD: SampleCourse = {
  kind: 'virtual',
  name: '世界一周',
  points: 50,
  stops: [
    {
      name: '羽田空港',
      lat: 35.5494,
      lng: 139.7798,
      atM: 0,
      picture: world.HANEDA,
      caption: '西回りの世界一周に出発です。国から国へは飛行機で、名所までの道は自分の足で進みます。',
    },
    {
      name: '万里の長城',
      lat: 40.6603,
      lng: 117.2853,
      atM: 10_000,
      picture: world.GREAT_WALL,
      caption: '中国の金山嶺から司馬台まで、尾根づたいに約10 km。見張り台が、はるか先の山まで続きます。',
    },
    {
      name: 'タージ・マハル',
      lat: 27.1751,
      lng: 78.0421,
      atM: 13_000,
      picture: world.TAJ_MAHAL,
      caption: 'インドのアーグラ城から約3 km。皇帝が亡き妃のために建てた、白い大理石の廟です。',
    },
    {
      name: 'ギザのピラミッド',
      lat: 29.9792,
      lng: 31.1342,
      atM: 27_000,
      picture: world.GIZA,
      caption: 'カイロの中心からナイル川を渡って約14 km。4,500年前の石の山が、砂漠の入口にそびえます。',
    },
    {
      name: 'エッフェル塔',
      lat: 48.8584,
      lng: 2.2945,
      atM: 32_000,
      picture: world.PARIS,
      caption: 'ノートルダム大聖堂から、セーヌ川ぞいに約5 km。1889年の万国博覧会に合わせて建てられました。',
    },
    {
      name: '自由の女神',
      lat: 40.6892,
      lng: -74.0445,
      atM: 53_000,
      picture: world.NEW_YORK,
      caption: 'ブロードウェイを北から南へ約21 km。マンハッタンの南の端に立つと、港の女神が見えてきます。',
    },
    {
      name: 'マチュ・ピチュ',
      lat: -13.1631,
      lng: -72.5450,
      atM: 96_000,
      picture: world.MACHU_PICCHU,
      caption: 'ペルーのインカ道を約43 km。いくつもの峠を越えた先に、雲の上の石の都が現れます。',
    },
    {
      name: 'シドニー・オペラハウス',
      lat: -33.8568,
      lng: 151.2153,
      atM: 104_000,
      picture: world.SYDNEY,
      caption: 'ボンダイ・ビーチから約8 km。白い帆のような屋根が、旅のゴールです。おつかれさまでした。',
    },
  ],
}

export const SAMPLE_COURSES = [RIVERSIDE, WOODLAND, TOKAIDO, AROUND_THE_WORLD]
