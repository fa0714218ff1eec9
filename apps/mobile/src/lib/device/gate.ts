import type { DeviceSignals } from '@health-points/rules/device'
import type { DeviceVerdict } from '@health-points/rules/device-verdict'
import { judgeDevice } from '@health-points/rules/device-verdict'
import { earlierPass, keepPass } from './pass'
import { readSignals } from './signals'

export interface DeviceCheck {
  verdict: DeviceVerdict
  /** What the verdict rests on. */
  signals: DeviceSignals
}

let passed: DeviceCheck | undefined

async function judgeAfresh(): Promise<DeviceCheck> {
  const now = await readSignals()
  const signals = judgeDevice(now).supported ? now : await earlierPass(now) ?? now
  const check = { verdict: judgeDevice(signals), signals }
  if (check.verdict.supported && !passed) {
    passed = check
    void keepPass(signals)
  }
  // Of two overlapping checks, a pass stands whichever ends last.
  return passed ?? check
}

/** Never rejects and never hangs. Once it has passed, it gives the same answer for the life of the process. */
export async function checkDevice(): Promise<DeviceCheck> {
  return passed ?? judgeAfresh()
}

/** For work that starts with no screen, and so with no gate above it. */
export async function isSupportedDevice(): Promise<boolean> {
  return (await checkDevice()).verdict.supported
}

/** What a sign-in sends: the signals that passed, so that docking or unfolding since then changes nothing. */
export async function passedSignals(): Promise<DeviceSignals> {
  const { verdict, signals } = await checkDevice()
  // Deleting an account wipes the pass with everything else, and the next account needs it again.
  if (verdict.supported)
    await keepPass(signals)
  return signals
}
