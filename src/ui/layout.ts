import { StyleSheet } from 'react-native';

/** Arrangements that every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  unseen: { opacity: 0 },
  untouchable: { pointerEvents: 'none' },
  within: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  /** Buttons side by side, or one above the other where their labels need the room. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tight: { gap: 4 },
  stack: { gap: 12 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
