import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

export function ScenarioHeading({ scenario, detail }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={scenario.icon} color={scenario.color} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          {scenario.name}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="textTertiary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
});
