import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { DecorativeTile } from '../DecorativeTile';
import { CameraIcon } from '../icons';
import { Card } from '../layout/Card';
import { rowStyles } from '../layout/ListRow';

/** An action without its own colour or icon takes the scenario's. */
export function ActionRow({ action, scenario, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  const label = action.requiresPhoto ? `${action.title}, ${t('run.needsPhoto')}` : action.title;

  return (
    <Card>
      <Touchable label={label} style={[rowStyles.row, styles.row]} {...touchableProps}>
        <DecorativeTile
          icon={action.icon ?? scenario.icon}
          color={action.color ?? scenario.color}
          size={36}
        />
        <View style={styles.content}>
          <AppText variant="strong" style={styles.title}>
            {action.title}
          </AppText>
          {action.requiresPhoto && (
            <View style={styles.badge}>
              <CameraIcon size={14} color={colors.text} />
              <AppText variant="small">{t('scenarioDetail.photoBadge')}</AppText>
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { paddingVertical: 10 },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    title: { flexShrink: 1 },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.mutedSurface,
    },
  }),
);
