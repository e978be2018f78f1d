import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InterfaceProvider } from '../../i18n/interface';
import { RouteContext, useAppState, useSetting } from '../../state/hooks';
import { useVoiceFor, VoiceContext } from '../../state/voice';
import { useFontsReady } from '../../ui/fonts';
import { layout } from '../../ui/layout';
import { AnimatorContext, useLoadedAnimator } from '../../ui/animator';
import { ThemeContext, themes } from '../../ui/theme';
import { ScreenGuard } from './screen-guard';
import { StorageWarning } from './storage-warning';
import { NoLanguage, TroubleScreen } from './trouble';

export function RootLayout(): ReactElement | null {
  const theme = themes[useSetting('theme')];
  const spoken = useAppState((state) => state.spoken);
  const route = useAppState((state) => state.route);
  const trouble = useAppState((state) => state.trouble ?? (state.packFailed ? 'pack' : undefined));
  const speak = useVoiceFor(route?.target.language.tag);
  const animator = useLoadedAnimator();
  const fontsReady = useFontsReady();

  return (
    <ThemeContext value={theme}>
      <View style={[layout.fill, { backgroundColor: theme.page }]}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {!spoken && trouble && <NoLanguage />}
        {spoken && fontsReady && (
          <InterfaceProvider pack={spoken}>
            <LocaleProvider direction={spoken.language.rtl ? 'rtl' : 'ltr'}>
              <AnimatorContext value={animator}>
                <RouteContext value={route}>
                  <VoiceContext value={speak}>
                    <Stack
                      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.page } }}
                      screenLayout={({ route: screen, children }) =>
                        trouble ? (
                          <TroubleScreen trouble={trouble} />
                        ) : (
                          <ScreenGuard name={screen.name}>{children}</ScreenGuard>
                        )
                      }
                    />
                    {!trouble && <StorageWarning />}
                  </VoiceContext>
                </RouteContext>
              </AnimatorContext>
            </LocaleProvider>
          </InterfaceProvider>
        )}
      </View>
    </ThemeContext>
  );
}
