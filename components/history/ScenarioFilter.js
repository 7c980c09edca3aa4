import { useMemo } from 'react';

import { useAppState } from '../../hooks/useAppContext';
import { useHistoryEntries } from '../../hooks/useHistoryEntries';
import { useLocale } from '../../hooks/useLocale';
import { findById, sortByIds } from '../../utils/collections';
import { getKeyScenarioId } from '../../utils/historyKeys';
import { OptionChip } from '../controls/Chip';
import { ChipBar } from './ChipBar';

/** One chip for each scenario that has entries. A deleted one takes its name from its latest. */
export function ScenarioFilter({ firstScenarioId, scenarioId, onChange }) {
  const { t } = useLocale();
  const scenarios = useAppState((state) => state.scenarios);
  const latestKeys = useAppState((state) => state.latestHistoryKeys);
  const deletedKeys = useMemo(
    () => [...latestKeys.values()].filter((key) => !findById(scenarios, getKeyScenarioId(key))),
    [latestKeys, scenarios],
  );
  const deletedEntries = useHistoryEntries(deletedKeys);

  const options = [
    { id: null, name: t('history.all') },
    ...sortByIds(scenarios, [firstScenarioId]).filter(({ id }) => latestKeys.has(id)),
    ...deletedKeys
      .filter((key) => deletedEntries.get(key))
      .map((key) => ({
        id: getKeyScenarioId(key),
        name: t('history.deletedName', { name: deletedEntries.get(key).scenarioNameSnapshot }),
      })),
  ];

  return (
    <ChipBar label={t('history.filter')}>
      {options.map(({ id, name }) => (
        <OptionChip
          key={id}
          isCompact
          text={name}
          isSelected={id === scenarioId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipBar>
  );
}
