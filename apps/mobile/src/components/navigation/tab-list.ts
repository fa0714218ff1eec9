// Home's folder is a group, so that Home has the address at which the app starts.
export const TABS = [
  { name: 'home', folder: '(home)', icon: 'home', symbol: 'house.fill' },
  { name: 'records', folder: 'records', icon: 'create', symbol: 'square.and.pencil' },
  { name: 'points', folder: 'points', icon: 'wallet', symbol: 'yensign.circle.fill' },
  { name: 'ranking', folder: 'ranking', icon: 'podium', symbol: 'trophy.fill' },
  { name: 'more', folder: 'more', icon: 'menu', symbol: 'line.3.horizontal' },
] as const
