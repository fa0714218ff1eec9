import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

// NetInfo would otherwise poll a Google address. Configuring it drops every listener, so it must come before the first.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Feeds TanStack's two managers, which the rest of the app listens to. Returns the call that stops it. */
export function watchConnectivity(): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false))
  const appState = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'))
  return () => {
    stopNetwork()
    appState.remove()
  }
}
