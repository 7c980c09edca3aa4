import { AppText } from '../components/AppText';
import { Screen, ScrollContent } from '../components/layout/Screen';
import LICENSES from '../constants/licenses.json';

export function LicenseScreen({ route }) {
  const { name, text } = LICENSES[route.params.asset];
  return (
    <Screen title={name}>
      <ScrollContent>
        <AppText variant="caption" tone="textSecondary">
          {text}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
