import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LEVELS } from '../../course/levels';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { LevelCard } from './level-card';
import { ProposedRoute } from './proposed-route';

function LevelChoice(): ReactElement {
  const t = useTranslate();
  const { id } = useRoute();
  return (
    <Page title={t('level.title')}>
      <Body>
        {LEVELS.map((level) => (
          <LevelCard key={level} level={level} />
        ))}
        <Text size="small" quiet centred>
          {t('level.skipping')}
        </Text>
      </Body>
      <Footer>
        <Button kind="plain" label={t('placement.offer')} onPress={() => router.push(`/placement?route=${id}`)} />
      </Footer>
    </Page>
  );
}

export function LevelScreen(): ReactElement {
  return (
    <ProposedRoute>
      <LevelChoice />
    </ProposedRoute>
  );
}
