import type { Context } from '../../context'
import { Buffer } from 'node:buffer'
import { COURSE } from '../courses/editing'
import { SAMPLE_COURSES } from '../courses/sample/routes'
import { storeStopPhoto } from '../courses/stop-photos'
import { courses } from '../courses/tables'
import { saveItem } from '../items/saving'

async function render(svg: string): Promise<Buffer> {
  // Loaded here, so that a service with no sample city does not hold it in memory.
  const { default: sharp } = await import('sharp')
  // Flat colours smear at their edges unless colour is kept at full resolution.
  return sharp(Buffer.from(svg)).jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer()
}

/** Runs at every start of `local`, and returns lines to print. */
export async function ensureSampleCourses({ db, now }: Context): Promise<string[]> {
  await db.transaction(async (tx) => {
    if (await tx.$count(courses))
      return
    for (const course of SAMPLE_COURSES) {
      const stops = []
      for (const { picture, caption = '', ...place } of course.stops) {
        const photoKey = picture ? await storeStopPhoto(tx, await render(picture), now()) : null
        stops.push({ ...place, id: null, caption, photoKey })
      }
      const body = { ...course, name: `${course.name}（サンプル）`, listed: true, stops }
      await saveItem({ db: tx, now }, COURSE, { body })
    }
  })
  return []
}
