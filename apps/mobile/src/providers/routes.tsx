import { ExpoRoot } from 'expo-router'
import { ctx } from 'expo-router/_ctx'

export const routes = <ExpoRoot context={ctx} />
