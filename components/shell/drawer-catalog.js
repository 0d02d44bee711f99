/** The drawer's entries, in order. `name` is the route's file name under `app/(drawer)/`. */
export const DRAWER_ENTRIES = [
  { name: 'index', label: 'Paces', icon: 'speedometer' },
  { name: 'roster', label: 'Roster', icon: 'account-group' },
  { name: 'board', label: 'Board', icon: 'clipboard-text-outline' },
  { name: 'log', label: 'Log Session', icon: 'timer-outline' },
  { name: 'resources', label: 'Resources', icon: 'book-open-variant' },
  { name: 'settings', label: 'Settings', icon: 'cog-outline' },
  { name: 'profile', label: 'Profile', icon: 'account-circle-outline', needsSignIn: true },
];
