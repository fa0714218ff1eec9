import { BackgroundTaskResult } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { BACKGROUND_SYNC } from '@/lib/background-task'
import { isSupportedDevice } from '@/lib/device/gate'

// The system may start the app for this task alone, without any screen, so it has to pass the gate by itself.
defineTask(BACKGROUND_SYNC, async () => {
  if (await isSupportedDevice()) {
    const { reportCrash, startCrashReports } = require('@/api/crash-reports') as typeof import('@/api/crash-reports')
    startCrashReports()
    try {
      const { phone } = require('@/api/phone') as typeof import('@/api/phone')
      await phone.open()
      await phone.refreshNow()
    }
    catch (error) {
      // The task manager catches what a task throws, so the global handler would never see it.
      reportCrash(error as Error)
      return BackgroundTaskResult.Failed
    }
  }
  return BackgroundTaskResult.Success
})
