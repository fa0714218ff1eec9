import type { Api, Context, Feature } from '../../context'
import {
  courseBodySchema,
  hitsBodySchema,
  managedCourseSchema,
  managedCoursesSchema,
  pickBodySchema,
  stopPhotoBodySchema,
  stopPhotoReplySchema,
  walkedCoursesSchema,
} from '@health-points/rules/api/courses'
import { DAY_MS } from '@health-points/rules/days'
import { PHOTO_BODY_LIMIT } from '@health-points/rules/photos'
import { eq } from 'drizzle-orm'
import { idParams, onlyRow } from '../../http/id-params'
import { saveItem } from '../items/saving'
import { preparePhoto } from '../photos/prepare'
import { COURSE } from './editing'
import { finishUnseenWalks } from './finish-job'
import { sendStopPhoto, storeStopPhoto, sweepStopPhotos } from './stop-photos'
import { courses } from './tables'
import { pickRoute, recordHits } from './walk-changes'
import { changeWalks, listWalks } from './walks'

function residentRoutes(api: Api, context: Context): void {
  const config = { caller: 'resident' } as const
  const response = { 200: walkedCoursesSchema }

  api.get('/courses', {
    config,
    schema: { summary: 'The courses with the resident\'s progress, after paying for any that is complete', response },
  }, ({ resident }) => listWalks(context, resident))

  api.post('/courses/:id/hits', {
    config,
    schema: {
      summary: 'Report positions that passed checkpoints; each is checked again, and none is kept',
      params: idParams,
      body: hitsBodySchema,
      response,
    },
  }, ({ resident, params: { id }, body }) =>
    changeWalks(context, resident, (tx, standing) => recordHits(tx, standing, id, body.hits)))

  api.post('/courses/:id/pick', {
    config,
    schema: { summary: 'Make a virtual course the active one', params: idParams, body: pickBodySchema, response },
  }, ({ resident, params: { id }, body }) =>
    changeWalks(context, resident, (tx, standing) => pickRoute(tx, standing, id, body.today)))
}

function officerRoutes(api: Api, context: Context): void {
  const { db, now } = context
  const config = { caller: 'officer' } as const

  api.get('/admin/courses', {
    config,
    schema: { summary: 'Every course, listed or not', response: { 200: managedCoursesSchema } },
  }, async () => ({ courses: await db.select().from(courses).orderBy(courses.createdAt, courses.name) }))

  api.get('/admin/courses/:id', {
    config,
    schema: { summary: 'One course', params: idParams, response: { 200: managedCourseSchema } },
  }, async ({ params }) => onlyRow(await db.select().from(courses).where(eq(courses.id, params.id))))

  api.post('/admin/courses', {
    config,
    schema: { summary: 'Add a course', body: courseBodySchema, response: { 201: managedCourseSchema } },
  }, async ({ officer, body }, reply) => reply.code(201).send(await saveItem(context, COURSE, { officer, body })))

  api.put('/admin/courses/:id', {
    config,
    schema: {
      summary: 'Change a course; stops that are sent with their ids keep residents\' passes',
      params: idParams,
      body: courseBodySchema,
      response: { 200: managedCourseSchema },
    },
  }, ({ officer, params: { id }, body }) => saveItem(context, COURSE, { officer, id, body }))

  api.post('/admin/course-photos', {
    config,
    bodyLimit: PHOTO_BODY_LIMIT,
    schema: {
      summary: 'Upload a photo for a stop',
      body: stopPhotoBodySchema,
      response: { 201: stopPhotoReplySchema },
    },
  }, async ({ body }, reply) => {
    const jpeg = await preparePhoto(body.photo)
    return reply.code(201).send({ photoKey: await db.transaction(tx => storeStopPhoto(tx, jpeg, now())) })
  })
}

export const coursesFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
    const photoPaths = [['resident', '/course-photos/:id'], ['officer', '/admin/course-photos/:id']] as const
    for (const [caller, path] of photoPaths) {
      api.get(path, {
        config: { caller },
        schema: { summary: 'A stop\'s photo, as a JPEG', params: idParams },
      }, (request, reply) => sendStopPhoto(context.db, reply, request.params.id))
    }
  },
  jobs: [
    { name: 'finish-courses', everyMs: DAY_MS, run: finishUnseenWalks },
    { name: 'sweep-stop-photos', everyMs: DAY_MS, run: sweepStopPhotos },
  ],
}
