import { useTextWidth } from '../../hooks/useContentWidth';
import { AppText } from '../AppText';

const MAX_DISPLAY_NAME_LENGTH = 14;
const MIN_DISPLAY_WIDTH = 320;

/** A scenario's name as a heading: smaller when it is long or the line is short. */
export function ScenarioName({ name }) {
  const isDisplaySize =
    useTextWidth() >= MIN_DISPLAY_WIDTH && name.length <= MAX_DISPLAY_NAME_LENGTH;
  return (
    <AppText role="heading" variant={isDisplaySize ? 'display' : 'title'}>
      {name}
    </AppText>
  );
}
