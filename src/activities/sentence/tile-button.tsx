import type { ReactElement } from 'react';
import { useRoute } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import { type Glossed, useLookUp } from './look-up';

/** Its name is the target-language text alone, so that a screen reader says it in that language. */
export function TileButton({
  label,
  word,
  style,
  ...rest
}: TouchableProps & { label: string; word?: Glossed }): ReactElement {
  const { tag } = useRoute().target.language;
  const lookUp = useLookUp();
  return (
    <Touchable
      aria-label={label}
      accessibilityLanguage={tag}
      {...{ lang: tag }}
      onHold={word && (() => lookUp(word))}
      style={[layout.within, style]}
      {...rest}
    />
  );
}
