import type { Api, Context, Feature } from '../../context'
import type { Actor } from '../officer-log/log'
import { pageQuerySchema } from '@health-points/rules/api/common'
import {
  attendanceBodySchema,
  attendancePageSchema,
  cancellationBodySchema,
  checkInBodySchema,
  checkInReplySchema,
  cityEventPageSchema,
  cityEventSchema,
  eventBodySchema,
  managedEventPageSchema,
  managedEventSchema,
} from '@health-points/rules/api/events'
import { membersQuerySchema } from '@health-points/rules/api/members'
import { paymentSchema } from '@health-points/rules/items'
import { idParams } from '../../http/id-params'
import { saveItem } from '../items/saving'
import { checkIn, freeSeats, giveUpSeat, markAttended, takeSeat } from './entries'
import { cancelEvent, deleteEvent, describeManaged, EVENT, listAttendance, listManaged } from './manage'
import { findEvent, listUpcoming } from './reading'

function residentRoutes(api: Api, context: Context): void {
  const config = { caller: 'resident' } as const
  const oneEvent = { params: idParams, response: { 200: cityEventSchema } }

  api.get('/events', {
    config,
    schema: {
      summary: 'Today\'s and later events, the soonest first',
      querystring: pageQuerySchema,
      response: { 200: cityEventPageSchema },
    },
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
    schema: {
      summary: 'Check in with the venue\'s QR code or the code printed under it',
      params: idParams,
      body: checkInBodySchema,
      response: { 200: checkInReplySchema },
    },
  }, ({ resident, params, body }) => checkIn(context, resident, params.id, body))
}

function officerRoutes(api: Api, context: Context): void {
  const { db, now } = context
  const actor = ({ name }: { name: string }): Actor => ({ officer: name, nowMs: now() })
  const config = { caller: 'officer' } as const
  const oneEvent = { params: idParams, response: { 200: managedEventSchema } }

  api.get('/admin/events', {
    config,
    schema: {
      summary: 'Every event, the latest first',
      querystring: pageQuerySchema,
      response: { 200: managedEventPageSchema },
    },
  }, ({ query }) => listManaged(db, query.cursor))

  api.post('/admin/events', {
    config,
    schema: { summary: 'Create an event', body: eventBodySchema, response: { 201: managedEventSchema } },
  }, async ({ officer, body }, reply) => {
    const event = await saveItem(context, EVENT, { officer, body })
    return reply.code(201).send(describeManaged(event))
  })

  api.get('/admin/events/:id', {
    config,
    schema: { summary: 'One event, with its check-in codes', ...oneEvent },
  }, ({ params }) => findEvent(db, params.id).then(describeManaged))

  api.put('/admin/events/:id', {
    config,
    schema: { summary: 'Edit an event', body: eventBodySchema, ...oneEvent },
  }, ({ officer, params: { id }, body }) => saveItem(context, EVENT, { officer, id, body }).then(describeManaged))

  api.post('/admin/events/:id/cancellation', {
    config,
    schema: { summary: 'Cancel an event, and tell its registrants why', body: cancellationBodySchema, ...oneEvent },
  }, ({ officer, params, body }) => cancelEvent(db, actor(officer), params.id, body.reason).then(describeManaged))

  api.delete('/admin/events/:id', {
    config,
    schema: {
      summary: 'Delete an event that nobody has checked in to; one with registrations is cancelled instead',
      params: idParams,
    },
  }, ({ officer, params }, reply) => deleteEvent(db, actor(officer), params.id).then(() => reply.code(204).send()))

  api.get('/admin/events/:id/entries', {
    config,
    schema: {
      summary: 'Who registered and who attended',
      params: idParams,
      querystring: membersQuerySchema.pick({ search: true, cursor: true }),
      response: { 200: attendancePageSchema },
    },
  }, ({ params, query }) => listAttendance(db, params.id, query))

  api.post('/admin/events/:id/attendance', {
    config,
    schema: {
      summary: 'Mark a registered resident as attended, which pays as a check-in does',
      params: idParams,
      body: attendanceBodySchema,
      response: { 200: paymentSchema },
    },
  }, ({ officer, params, body }) => markAttended(db, actor(officer), params.id, body.residentId))
}

export const eventsFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
  },
  accountClosed: freeSeats,
}
