import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

/** `segments` lists the first path segments under which the sidebar marks the tab as current. */
export const TABS = [
  {
    routeName: 'index',
    href: '/',
    labelKey: 'tasks',
    icon: ListChecks,
    segments: ['', 'tasks', 'results', 'assignments', 'alerts'],
  },
  { routeName: 'feed', href: '/feed', labelKey: 'feed', icon: Trophy, segments: ['feed'] },
  {
    routeName: 'progress',
    href: '/progress',
    labelKey: 'progress',
    icon: ChartColumn,
    segments: ['progress', 'players', 'runs'],
  },
  { routeName: 'team', href: '/team', labelKey: 'team', icon: Users, segments: ['team', 'roster'] },
] as const;
