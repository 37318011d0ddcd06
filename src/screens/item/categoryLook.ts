import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Droplets from 'lucide-react-native/icons/droplets';
import FileText from 'lucide-react-native/icons/file-text';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Flame from 'lucide-react-native/icons/flame';
import Heater from 'lucide-react-native/icons/heater';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Vault from 'lucide-react-native/icons/vault';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { Category } from '../../core/home/types';
import type { Accent } from '../../ui/colours';

export type Look = { icon: LucideIcon; accent: Accent };

export const categoryLook: Record<Category, Look> = {
  water: { icon: Droplets, accent: 'blue' },
  gas: { icon: Flame, accent: 'orange' },
  electric: { icon: Zap, accent: 'yellow' },
  heating: { icon: Heater, accent: 'red' },
  keys: { icon: KeyRound, accent: 'olive' },
  safe: { icon: Vault, accent: 'slate' },
  alarm: { icon: BellRing, accent: 'plum' },
  network: { icon: Wifi, accent: 'teal' },
  documents: { icon: FileText, accent: 'violet' },
  filters: { icon: AirVent, accent: 'green' },
  health: { icon: Pill, accent: 'rose' },
  safety: { icon: FireExtinguisher, accent: 'brick' },
  pets: { icon: PawPrint, accent: 'brown' },
  other: { icon: Package, accent: 'sand' },
};
