import { create } from 'zustand'

type Scheme = 'light' | 'dark'

// react-native-web reads its query at every render, and a read just after a switch swallows the change event.
const query = matchMedia('(prefers-color-scheme: dark)')
const schemeOf = ({ matches }: { matches: boolean }): Scheme => matches ? 'dark' : 'light'

const useScheme = create(() => schemeOf(query))
query.addEventListener('change', event => useScheme.setState(schemeOf(event), true))

export function useSystemScheme(): Scheme {
  return useScheme()
}
