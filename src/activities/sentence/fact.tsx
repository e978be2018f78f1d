import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../../ui/text';

export function Fact({ label, text, children, ...rest }: ViewProps & { label: string; text?: string }): ReactElement {
  return (
    <View {...rest}>
      <Text size="small" quiet>
        {label}
      </Text>
      {text !== undefined && <Text>{text}</Text>}
      {children}
    </View>
  );
}
