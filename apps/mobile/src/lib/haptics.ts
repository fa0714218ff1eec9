import * as Haptics from 'expo-haptics'

// Feedback is a courtesy: a phone with no motor must not fail the press.
function ignore(): void {}

export function feelPress(): void {
  Haptics.selectionAsync().catch(ignore)
}

export function feelSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore)
}
