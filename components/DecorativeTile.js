import { useHasSpaceForIcons } from '../hooks/useContentWidth';
import { IconTile } from './IconTile';

/** An IconTile beside text. It gives way to very large text. */
export function DecorativeTile(tileProps) {
  return useHasSpaceForIcons() ? <IconTile {...tileProps} /> : null;
}
