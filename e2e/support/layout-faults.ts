/**
 * Lists text that is cut off and controls that are covered or too small.
 * It runs inside the page, so it can use nothing from outside its own body.
 */
export function findLayoutFaults(): string[] {
  const SLACK = 2
  const MIN_TARGET = 48
  const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'].map(role => `[role=${role}]`)
  const CONTROLS = `button, a[href], input, textarea, ${CONTROL_ROLES.join()}`
  const AXES = [['left', 'right', 'overflowX'], ['top', 'bottom', 'overflowY']] as const

  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true })
    && !element.closest('[aria-hidden=true], [inert]')
    && element.getBoundingClientRect().width > 1
    && element.getBoundingClientRect().height > 1
  const dialogs = [...document.querySelectorAll('[role=dialog], [role=alertdialog], dialog[open]')]
  const scope = dialogs.findLast(isShown) ?? document.body
  const nameOf = (element: Element) => `"${(element.ariaLabel ?? element.textContent ?? '').slice(0, 40)}"`

  function isCut(start: Element, startBox: DOMRect, [near, far, overflow]: typeof AXES[number]) {
    let box = startBox
    for (let parent: Element | null = start; parent && parent !== document.body; parent = parent.parentElement) {
      const style = getComputedStyle(parent)
      const frame = parent.getBoundingClientRect()
      // Whatever scrolls can be reached, as long as the scrolling frame itself is whole.
      if (style[overflow] === 'auto' || style[overflow] === 'scroll')
        box = frame
      else if (style[overflow] !== 'visible' && (box[near] < frame[near] - SLACK || box[far] > frame[far] + SLACK))
        return true
      if (style.position === 'fixed')
        break
    }
    return box[near] < -SLACK || box[far] > (near === 'left' ? innerWidth : innerHeight) + SLACK
  }

  const faults: string[] = []
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT)
  while (texts.nextNode()) {
    const holder = texts.currentNode.parentElement!
    const range = document.createRange()
    range.selectNodeContents(texts.currentNode)
    const isRead = texts.currentNode.textContent?.trim() && isShown(holder)
    if (isRead && AXES.some(axis => isCut(holder, range.getBoundingClientRect(), axis)))
      faults.push(`cut off: ${nameOf(holder)}`)
  }

  const scrolled = [...scope.querySelectorAll('*')]
    .filter(element => element.scrollHeight > element.clientHeight)
    .map(element => [element, element.scrollTop] as const)
  for (const control of [...scope.querySelectorAll(CONTROLS)].filter(isShown)) {
    control.scrollIntoView({ block: 'center', inline: 'nearest', behavior: 'instant' })
    const { left, top, width, height } = control.getBoundingClientRect()
    if (Math.min(width, height) < MIN_TARGET - SLACK)
      faults.push(`too small (${Math.round(width)}×${Math.round(height)}): ${nameOf(control)}`)
    const underFinger = document.elementFromPoint(left + width / 2, top + height / 2)
    if (!control.matches(':disabled, [aria-disabled=true]') && !control.contains(underFinger))
      faults.push(`unreachable: ${nameOf(control)}`)
  }
  for (const [element, scrollTop] of scrolled)
    element.scrollTop = scrollTop
  return faults
}
