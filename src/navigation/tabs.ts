import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns4 from 'lucide-react-native/icons/columns-4';
import House from 'lucide-react-native/icons/house';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';

export const TABS = {
  HomeTab: { rootRouteName: 'Home', icon: House, labelKey: 'tabs.home' },
  FortuneTab: { rootRouteName: 'Fortune', icon: Sparkles, labelKey: 'tabs.fortune' },
  ChartTab: { rootRouteName: 'Chart', icon: Columns4, labelKey: 'tabs.chart' },
  AlmanacTab: { rootRouteName: 'Almanac', icon: CalendarDays, labelKey: 'tabs.almanac' },
  MeTab: { rootRouteName: 'Me', icon: UserRound, labelKey: 'tabs.me' },
} as const;

export type TabName = keyof typeof TABS;
