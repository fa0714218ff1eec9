import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { Root } from '@/providers/root'
import './providers/background-sync'

// Whatever this file imports also runs on a tablet and in a background launch, so it must start nothing.
void preventAutoHideAsync()
registerRootComponent(Root)
