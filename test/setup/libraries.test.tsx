import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import Check from 'lucide-react-native/icons/check';
import { MotiView } from 'moti';
import { FlatList, Platform, Text } from 'react-native';

test('a route with motion, an icon and a list renders as on a phone', () => {
  renderRouter({
    _layout: () => <Stack />,
    index: () => (
      <MotiView from={{ opacity: 0 }} animate={{ opacity: 1 }}>
        <Check />
        <FlatList data={[Platform.OS]} renderItem={({ item }) => <Text>{item}</Text>} />
      </MotiView>
    ),
  });
  expect(screen.getByText(process.env.EXPO_OS)).toBeOnTheScreen();
});

test("what Hermes lacks is missing here too, and plural rules come from the app's polyfill", () => {
  expect([[].toSorted, Intl.Segmenter, Intl.Locale]).toEqual([undefined, undefined, undefined]);
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(new Intl.PluralRules('ar').select(2)).toBe('two');
});
