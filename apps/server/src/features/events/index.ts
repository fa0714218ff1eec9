import type { Api, Context, Feature } from '../../context'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { attendancePageSchema, checkInBodySchema, checkInReplySchema, cityEventPageSchema, cityEventSchema, eventBodySchema, managedEventPageSchema, managedEventSchema } from '@health-points/rules/api/events'
import { idParams } from '../../http/id-params'
import { checkIn, freeSeats, giveUpSeat, takeSeat } from './entries'
import { findEvent } from './find'
import { createEvent, deleteEvent, describeManaged, editEvent, listAttendance, listManaged } from './manage'
import { listUpcoming } from './upcoming'

function residentRoutes(api: Api, context: Context): void {
  const config = { caller: 'resident' } as const
  const oneEvent = { params: idParams, response: { 200: cityEventSchema } }

  api.get('/events', {
    config,
    schema: { summary: 'Today\'s and later events, the soonest first', querystring: pageQuerySchema, response: { 200: cityEventPageSchema } },
  }, ({ resident, query }) => listUpcoming(context, resident.id, query.cursor))

  api.put('/events/:id/entry', {
    config,
    schema: { summary: 'Register for an event', ...oneEvent },
  }, ({ resident, params }) => takeSeat(context, resident, params.id))

  api.delete('/events/:id/entry', {
    config,
    schema: { summary: 'Cancel a registration, which frees the seat', ...oneEvent },
  }, ({ resident, params }) => giveUpSeat(context, resident, params.id))

  api.post('/events/:id/check-in', {
    config,
    schema: { summary: 'Check in with the venue\'s QR code or the code printed under it', params: idParams, body: checkInBodySchema, response: { 200: checkInReplySchema } },
  }, ({ resident, params, body }) => checkIn(context, resident, params.id, body))
}

function officerRoutes(api: Api, context: Context): void {
  const { db } = context
  const config = { caller: 'officer' } as const
  const oneEvent = { params: idParams, response: { 200: managedEventSchema } }

  api.get('/admin/events', {
    config,
    schema: { summary: 'Every event, the latest first', querystring: pageQuerySchema, response: { 200: managedEventPageSchema } },
  }, ({ query }) => listManaged(db, query.cursor))

  api.post('/admin/events', {
    config,
    schema: { summary: 'Create an event', body: eventBodySchema, response: { 201: managedEventSchema } },
  }, async ({ body }, reply) => reply.code(201).send(await createEvent(context, body)))

  api.get('/admin/events/:id', {
    config,
    schema: { summary: 'One event, with its check-in codes', ...oneEvent },
  }, async ({ params }) => describeManaged(await findEvent(db, params.id)))

  api.put('/admin/events/:id', {
    config,
    schema: { summary: 'Edit an event', body: eventBodySchema, ...oneEvent },
  }, ({ params, body }) => editEvent(context, params.id, body))

  api.delete('/admin/events/:id', {
    config,
    schema: { summary: 'Delete an event that nobody has checked in to', params: idParams },
  }, ({ params }, reply) => deleteEvent(db, params.id).then(() => reply.code(204).send()))

  api.get('/admin/events/:id/entries', {
    config,
    schema: { summary: 'Who registered and who attended', params: idParams, querystring: pageQuerySchema, response: { 200: attendancePageSchema } },
  }, ({ params, query }) => listAttendance(db, params.id, query.cursor))
}

export const eventsFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
  },
  accountClosed: freeSeats,
}
