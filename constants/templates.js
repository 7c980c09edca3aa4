import { PALETTE } from './palette';

// Names and titles are translations: templates.<id>.name and templates.<id>.actions.<action id>.
export const TEMPLATES = [
  {
    id: 'leavingHome',
    color: PALETTE.blue.light,
    icon: 'key',
    actionIcons: { stove: 'flame', iron: 'plug', windows: 'window', keys: 'wallet', door: 'lock' },
  },
  {
    id: 'bedtime',
    color: PALETTE.indigo.light,
    icon: 'moon',
    actionIcons: { door: 'lock', lights: 'lightbulb', phone: 'phone', alarm: 'alarm' },
  },
  {
    id: 'morning',
    color: PALETTE.amber.light,
    icon: 'sun',
    actionIcons: {
      water: 'water',
      bed: 'bed',
      breakfast: 'coffee',
      teeth: 'bath',
      bag: 'backpack',
    },
  },
  {
    id: 'dailyTasks',
    color: PALETTE.teal.light,
    icon: 'checklist',
    actionIcons: { messages: 'laptop', walk: 'plant', dishes: 'cutlery', rubbish: 'bin' },
  },
  {
    id: 'shopping',
    color: PALETTE.green.light,
    icon: 'basket',
    actionIcons: {
      bread: null,
      milk: null,
      eggs: null,
      fruit: 'apple',
      vegetables: 'plant',
      coffee: 'coffee',
    },
  },
  {
    id: 'travel',
    color: PALETTE.orange.light,
    icon: 'plane',
    actionIcons: {
      passport: 'passport',
      tickets: null,
      wallet: 'wallet',
      charger: 'plug',
      medication: 'pill',
      toiletries: 'bath',
      clothes: 'shirt',
      keys: 'key',
    },
  },
];
