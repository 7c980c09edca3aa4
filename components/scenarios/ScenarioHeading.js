import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { DecorativeTile } from '../DecorativeTile';
import { ScenarioName } from './ScenarioName';

export function ScenarioHeading({ scenario, detail }) {
  return (
    <View style={styles.heading}>
      <DecorativeTile icon={scenario.icon} color={scenario.color} size={64} />
      <View style={styles.text}>
        <ScenarioName name={scenario.name} />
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
