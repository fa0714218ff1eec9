/** A whole number from `low` to `high`, both included. */
export type Dice = (low: number, high: number) => number

/** Seeded (Park and Miller's generator), so that the sample city looks the same on every machine. */
export function seededDice(seed: number): Dice {
  let state = seed
  return (low, high) => {
    state = state * 48_271 % 2_147_483_647
    return low + state % (high - low + 1)
  }
}
