import { PALETTE } from '../constants/palette';
import { WEEKDAY_PRESETS } from '../constants/time';

// Each scenario is run every `runIntervalDays` days at `runTime`. `scene` marks a photo action.

export const SAMPLE_SCENARIOS = [
  {
    name: 'Leaving home',
    color: PALETTE.blue.light,
    icon: 'key',
    runTime: '08:05',
    runIntervalDays: 1,
    notes: ['all good', '', '', 'Left the hall light on for the cat'],
    doneCountInProgress: 3,
    actions: [
      { title: 'Stove off', icon: 'flame', color: PALETTE.orange.light, scene: 'stove' },
      { title: 'Iron unplugged', icon: 'plug', color: PALETTE.amber.light },
      { title: 'Keys, wallet, phone', icon: 'wallet' },
      { title: 'Windows closed', icon: 'window', color: PALETTE.cyan.light },
      { title: 'Front door locked', icon: 'lock', scene: 'door' },
    ],
    reminders: [
      { kind: 'weekly', timeOfDay: '08:00', weekdays: WEEKDAY_PRESETS.workdays },
      { kind: 'interval', timeOfDay: '10:30', intervalDays: 3 },
      { kind: 'once', timeOfDay: '06:15', dayOffset: 12, enabled: false },
    ],
  },
  {
    name: 'Bedtime',
    color: PALETTE.indigo.light,
    icon: 'moon',
    runTime: '22:45',
    runIntervalDays: 1,
    actions: [
      { title: 'Back door locked', icon: 'door', scene: 'door' },
      { title: 'Lights off', icon: 'lightbulb' },
      { title: 'Phone charging', icon: 'phone' },
      { title: 'Alarm set', icon: 'alarm' },
    ],
  },
  {
    name: 'Weekly shop',
    color: PALETTE.green.light,
    icon: 'basket',
    runTime: '11:10',
    runIntervalDays: 7,
    notes: ['Oat milk was on offer', 'Café was closed'],
    actions: ['Bread', 'Oat milk', 'Eggs', 'Apples', 'Rice', 'Tomatoes', 'Olive oil', 'Soap'].map(
      (title) => ({ title }),
    ),
  },
  {
    name: 'Weekend trip',
    color: PALETTE.orange.light,
    icon: 'plane',
    actions: [
      { title: 'Passport', icon: 'passport' },
      { title: 'Charger', icon: 'plug' },
      { title: 'Medication', icon: 'pill' },
    ],
  },
];

// Text at its length limits.
export const LONG_SCENARIOS = [
  {
    ...SAMPLE_SCENARIOS[0],
    name: 'Cerrar la casa de los abuelos antes de las vacaciones largas',
    notes: ['La llave de repuesto está en casa de la vecina del tercero. '.repeat(8)],
    doneCountInProgress: 1,
    actions: [
      {
        title: 'Cerrar la llave de paso del gas y la del agua, que están detrás del refrigerador',
        scene: 'stove',
      },
      { title: 'W'.repeat(80) },
      { title: 'Desenchufar electrodomésticos 🔌🧺👨‍👩‍👧', scene: 'door' },
    ],
  },
];
