import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListenButton } from '../../activities/sentence/listen-button';
import { formatPercent } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { useApp, useAppState, useRoute } from '../../state/hooks';
import { changeSettings } from '../../state/settings';
import { SPEECH_RATES, THEMES } from '../../storage/formats';
import { IconButton } from '../../ui/button';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { RowGroup, SwitchRow } from '../../ui/rows';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';

const SWITCHES = [
  ['speakingEnabled', 'settings.speaking'],
  ['readings', 'settings.readings'],
  ['typing', 'settings.typing'],
  ['listening', 'settings.listening'],
  ['tileSpeech', 'settings.tile-speech'],
] as const;

export function LearningSettings(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const route = useRoute();
  const language = useInterfaceLanguage();
  const settings = useAppState(({ learner }) => learner.settings);
  const rate = settings.speechRate;
  const stepRate = (tenths: number): void => changeSettings(app, { speechRate: Math.round(rate * 10 + tenths) / 10 });
  return (
    <>
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <Tabs
        options={THEMES}
        chosen={settings.theme}
        labelOf={(theme) => t(`settings.theme.${theme}`)}
        onChoose={(theme) => changeSettings(app, { theme })}
      />
      <SectionTitle>{t('settings.learning')}</SectionTitle>
      <RowGroup>
        {SWITCHES.map(([name, label]) => (
          <SwitchRow
            key={name}
            label={t(label)}
            value={settings[name]}
            onChange={(value) => changeSettings(app, { [name]: value })}
          />
        ))}
        <View style={layout.wrap}>
          <Text style={layout.grow}>{t('settings.rate')}</Text>
          <View style={layout.wrap}>
            <ListenButton text={route.sentence(route.patterns[0]!.sentenceIds[0]!).text} />
            <IconButton
              label={t('settings.slower')}
              icon={Minus}
              disabled={rate <= SPEECH_RATES.least}
              onPress={() => stepRate(-1)}
            />
            <Text bold aria-live="polite">
              {formatPercent(rate, language)}
            </Text>
            <IconButton
              label={t('settings.faster')}
              icon={Plus}
              disabled={rate >= SPEECH_RATES.most}
              onPress={() => stepRate(1)}
            />
          </View>
        </View>
      </RowGroup>
    </>
  );
}
