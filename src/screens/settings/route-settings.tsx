import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { useApp, useAppState, useRoute, useStartLevel } from '../../state/hooks';
import { chooseRoute } from '../../state/routes';
import { SectionTitle } from '../../ui/heading';
import { ActionRow, ChoiceRow, RowGroup } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useRouteName } from '../frame/route-name';

export function RouteSettings(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const route = useRoute();
  const nameOf = useRouteName();
  const startLevel = useStartLevel();
  const routes = useAppState(({ learner }) => learner.routes);
  return (
    <>
      <SectionTitle>{t('settings.routes')}</SectionTitle>
      <RowGroup>
        <View testID={`routes-${route.id}`} role="radiogroup" aria-label={t('settings.routes')}>
          {routes.map(({ id }) => (
            <ChoiceRow key={id} chosen={id === route.id} onPress={() => void chooseRoute(app, id)}>
              <Text bold>{nameOf(id)}</Text>
            </ChoiceRow>
          ))}
        </View>
        <ActionRow icon={Plus} label={t('settings.add-route')} onPress={() => router.push('/onboarding')} />
        <ActionRow
          icon={Flag}
          label={t('settings.level')}
          value={startLevel}
          onPress={() => router.push(`/level?route=${route.id}`)}
        />
      </RowGroup>
      <Text size="small" quiet>
        {t('settings.routes-note')}
      </Text>
    </>
  );
}
