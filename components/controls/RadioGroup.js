import { View } from 'react-native';

import { RowGroup } from '../layout/Card';
import { CheckRow } from './CheckRow';

/** A card of exclusive options. `options` is `[{ value, label }]`. */
export function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <CheckRow
            key={option.label}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
