import { Glyph } from '../ui';

/** A ball beside the tennis player who is serving. */
export function ServerMark({ event, side }) {
  return (
    event.game?.server === side && (
      <Glyph name="tennis-ball" size={12} color="favorite" />
    )
  );
}
