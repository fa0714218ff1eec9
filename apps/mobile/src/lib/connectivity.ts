import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

/** Feeds TanStack's two managers, which the rest of the app listens to. Returns the call that stops it. */
export function watchConnectivity(): () => void {
  // NetInfo would otherwise poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false))
  const appState = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'))
  return () => {
    stopNetwork()
    appState.remove()
  }
}
