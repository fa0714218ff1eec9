export const TABS = [
  { name: 'home', icon: 'home', symbol: 'house.fill' },
  { name: 'records', icon: 'create', symbol: 'square.and.pencil' },
  { name: 'points', icon: 'wallet', symbol: 'yensign.circle.fill' },
  { name: 'ranking', icon: 'podium', symbol: 'trophy.fill' },
  { name: 'more', icon: 'menu', symbol: 'line.3.horizontal' },
] as const
