import { create } from 'zustand'

const DEFAULT_ROOT_FONT_PX = 16

// A browser has no system text size, so the root font size stands in. A box of 1rem reports its changes.
const probe = document.body.appendChild(document.createElement('div'))
probe.style.cssText = 'position:fixed;top:0;visibility:hidden;width:1rem;height:1rem'
const measure = (): number => probe.getBoundingClientRect().width / DEFAULT_ROOT_FONT_PX

const useScale = create(measure)
new ResizeObserver(() => useScale.setState(measure(), true)).observe(probe)

export function useSystemTextScale(): number {
  return useScale()
}
