import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Pack } from '../../course/pack';
import { InterfaceProvider, useTranslate } from '../../i18n/interface';
import { useApp, useAppState } from '../../state/hooks';
import { DEFAULT_LANGUAGE } from '../../state/routes';
import { Button } from '../../ui/button';
import { Heading } from '../../ui/heading';
import { Notice } from '../../ui/notice';
import { Body, Footer, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { useLoaded } from '../frame/use-loaded';
import { LanguageList } from './language-list';

interface Props {
  pack: Pack;
  source: string;
  onSource: (code: string) => void;
  /** Given when the chosen source could not be loaded. */
  onRetry?: () => void;
}

const styles = StyleSheet.create({ title: { marginTop: 16 } });

function RouteChoice({ pack, source, onSource, onRetry }: Props): ReactElement {
  const t = useTranslate();
  const [target, setTarget] = useState(DEFAULT_LANGUAGE);
  const hasRoute = useAppState(({ route }) => route !== undefined);
  const content = (
    <>
      <Body>
        {!hasRoute && (
          <Heading size="sentence" bold style={styles.title}>
            {t('route.title')}
          </Heading>
        )}
        <LanguageList label={t('route.source')} names={pack.languageNames} chosen={source} onChoose={onSource} />
        <LanguageList label={t('route.target')} names={pack.languageNames} chosen={target} onChoose={setTarget} />
      </Body>
      <Footer>
        {onRetry && (
          <Notice text={t('error.pack')}>
            <Button kind="plain" label={t('action.retry')} onPress={onRetry} />
          </Notice>
        )}
        {source === target && (
          <Text size="small" quiet centred>
            {t('route.same')}
          </Text>
        )}
        <Button
          label={t('action.continue')}
          disabled={source === target}
          onPress={() => router.push(`/level?route=${source}-${target}`)}
        />
      </Footer>
    </>
  );
  return hasRoute ? <Page title={t('path.change-route')}>{content}</Page> : <Screen>{content}</Screen>;
}

/** The interface follows the chosen source at once, before any route is saved. */
export function OnboardingScreen(): ReactElement {
  const { packs } = useApp();
  const spoken = useAppState((state) => state.spoken!);
  const [source, setSource] = useState(spoken.language.code);
  const { value: pack = spoken, failed, retry } = useLoaded(useCallback(() => packs.load(source), [packs, source]));
  return (
    <InterfaceProvider pack={pack}>
      <RouteChoice pack={pack} source={source} onSource={setSource} onRetry={failed ? retry : undefined} />
    </InterfaceProvider>
  );
}
