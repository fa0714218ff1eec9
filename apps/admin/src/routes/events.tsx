import type { RouteObject } from 'react-router'
import { EventPage } from '@/components/events/event-page'
import { EventsPage } from '@/components/events/events-page'
import { QrSheetPage } from '@/components/events/qr-sheet-page'

export const eventRoutes: RouteObject[] = [
  { path: 'events', Component: EventsPage },
  { path: 'events/:id', Component: EventPage },
  { path: 'events/:id/sheet', Component: QrSheetPage },
]
