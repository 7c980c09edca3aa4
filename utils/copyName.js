import { MAX_SCENARIO_NAME_LENGTH } from '../constants/limits';
import { countCodePoints } from './validation';

/** Returns "<name> (copy)", or `name` itself if that would be too long: names are never cut. */
export function createCopyName(name, t) {
  const copyName = t('scenarioDetail.copyName', { name });
  return countCodePoints(copyName) <= MAX_SCENARIO_NAME_LENGTH ? copyName : name;
}
