import { createContext, memo, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import type { DirectionProps } from './direction';

const ChildrenContext = createContext<ReactNode>(null);

function Children(): ReactNode {
  return useContext(ChildrenContext);
}

const Frame = memo(function Frame({ language, ...rest }: DirectionProps): ReactElement {
  return (
    <View {...{ dir: language.rtl ? 'rtl' : 'ltr' }} {...rest}>
      <Children />
    </View>
  );
});

/**
 * Whenever a view with `dir` is drawn again, React Native for Web redraws every view inside it: each tile, at each
 * tap. So the children go around it.
 */
export function Direction({ children, ...rest }: DirectionProps): ReactElement {
  return (
    <ChildrenContext value={children}>
      <Frame {...rest} />
    </ChildrenContext>
  );
}
