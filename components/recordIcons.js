import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import Blinds from 'lucide-react-native/icons/blinds';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Glasses from 'lucide-react-native/icons/glasses';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Luggage from 'lucide-react-native/icons/luggage';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';

/** The component for each entry of ICON_NAMES. */
export const RECORD_ICONS = {
  key: KeyRound,
  home: House,
  door: DoorClosed,
  lock: Lock,
  flame: Flame,
  plug: Plug,
  lightbulb: Lightbulb,
  water: Droplet,
  moon: Moon,
  sun: Sun,
  bed: Bed,
  bath: Bath,
  pill: Pill,
  heart: Heart,
  dumbbell: Dumbbell,
  paw: PawPrint,
  basket: ShoppingBasket,
  cutlery: Utensils,
  coffee: Coffee,
  shirt: Shirt,
  plane: Plane,
  luggage: Luggage,
  car: Car,
  bike: Bike,
  briefcase: Briefcase,
  book: BookOpen,
  wallet: Wallet,
  phone: Smartphone,
  window: Blinds,
  laundry: WashingMachine,
  bin: Trash,
  plant: Sprout,
  baby: Baby,
  backpack: Backpack,
  laptop: Laptop,
  glasses: Glasses,
  umbrella: Umbrella,
  fridge: Refrigerator,
  checklist: ListChecks,
  alarm: AlarmClock,
  passport: IdCard,
  apple: Apple,
};
