import type { Stop, WalkedCourse } from '@health-points/rules/api/courses'
import type { TestPhone } from './phone'
import sharp from 'sharp'

const METRES_PER_DEGREE = 111_195

export async function samplePhoto() {
  return (await sharp({
    create: { width: 30, height: 20, channels: 3, background: 'teal' },
  }).png().toBuffer()).toString('base64')
}

export function stopAt(atM: number, fields: object = {}) {
  return {
    id: null,
    name: `${atM} m`,
    lat: 35.123456 + atM / METRES_PER_DEGREE,
    lng: 139.654321,
    atM,
    caption: '',
    photoKey: null,
    ...fields,
  }
}

export function realCourse(fields: object = {}) {
  return {
    kind: 'real',
    name: '川の道',
    points: 20,
    listed: true,
    stops: [0, 500, 1000].map(atM => stopAt(atM)),
    ...fields,
  }
}

export function virtualCourse(photoKey: string, lengthM: number, fields: object = {}) {
  return realCourse({
    kind: 'virtual',
    name: '街道',
    stops: [0, lengthM].map(atM => stopAt(atM, { caption: '到着', photoKey })),
    ...fields,
  })
}

/** A fix that many metres north of a stop. */
export function hitNear({ id, lat, lng }: Stop, metres = 0, accuracyM = 10) {
  return { stopId: id, lat: lat + metres / METRES_PER_DEGREE, lng, accuracyM }
}

export async function progressOf(phone: TestPhone, course: { id: string }) {
  const { courses }: { courses: WalkedCourse[] } = await phone.ok('GET', '/courses')
  return courses.find(({ id }) => id === course.id)?.progress
}
