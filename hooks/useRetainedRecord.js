import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns `record`, or its last value once it is deleted, so that a screen that deletes its own
 * record stays intact while it closes. A screen that gains focus without its record goes back.
 */
export function useRetainedRecord(record) {
  const navigation = useNavigation();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  const closeIfMissing = useEffectEvent(() => {
    if (!record && navigation.isFocused()) navigation.goBack();
  });

  useEffect(() => {
    closeIfMissing();
    return navigation.addListener('focus', () => closeIfMissing());
  }, [navigation]);

  return record ?? lastRecord;
}
