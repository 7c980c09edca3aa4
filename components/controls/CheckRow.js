import { View } from 'react-native';

import { AppText } from '../AppText';
import { rowStyles } from '../layout/ListRow';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

/** A checkbox or, with `role` 'radio', an exclusive option. `children` go under the title. */
export function CheckRow({ role = 'checkbox', title, isChecked, children, ...props }) {
  return (
    <Touchable role={role} label={title} aria-checked={isChecked} style={rowStyles.row} {...props}>
      <CheckMark isChecked={isChecked} />
      <View style={rowStyles.text}>
        <AppText variant="strong">{title}</AppText>
        {children}
      </View>
    </Touchable>
  );
}
