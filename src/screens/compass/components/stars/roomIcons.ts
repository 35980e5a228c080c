import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BedSingle from 'lucide-react-native/icons/bed-single';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Sofa from 'lucide-react-native/icons/sofa';
import Utensils from 'lucide-react-native/icons/utensils';

import type { RoomKind } from '../../../../features/records';

export const ROOM_ICONS: Record<RoomKind, LucideIcon> = {
  entrance: DoorOpen,
  living_room: Sofa,
  main_bedroom: BedDouble,
  bedroom: BedSingle,
  kitchen: CookingPot,
  dining_room: Utensils,
  study: LampDesk,
  bathroom: Bath,
  storage: Archive,
};
