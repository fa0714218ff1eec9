import { MantineProvider } from '@mantine/core'
import { Notifications } from '@mantine/notifications'
import { QueryClientProvider } from '@tanstack/react-query'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { RouterProvider } from 'react-router/dom'
import { queryClient } from '@/lib/query-client'
import { router } from '@/router'
import { colourVariables, theme } from '@/theme/theme'
import '@mantine/core/styles.css'
import '@mantine/notifications/styles.css'
import '@/theme/global.css'

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={colourVariables} forceColorScheme="light">
      <QueryClientProvider client={queryClient}>
        <Notifications className="screen-only" />
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
)
