import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { useApp, useRoute } from '../../state/hooks';
import { Card } from '../../ui/card';
import { Direction } from '../../ui/direction';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Body } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { LegalLinks } from '../paywall/legal-links';
import { LICENCES } from './licences';

const ENGLISH = { tag: 'en', rtl: false, nativeName: 'English' };

export function AboutScreen(): ReactElement {
  const t = useTranslate();
  const { source, target } = useRoute();
  const { links, packs } = useApp().services;
  const leastChecked = packs.languages
    .filter(({ spellChecked }) => !spellChecked)
    .map(({ code }) => source.languageNames[code]);
  return (
    <Page title={t('about.title')}>
      <Body>
        <Text quiet>{t('about.version', { version: links.version })}</Text>
        <SectionTitle>{t('about.privacy')}</SectionTitle>
        <Card>
          <Text>{t('about.privacy-text')}</Text>
          <View style={layout.wrap}>
            <LegalLinks />
          </View>
        </Card>
        <SectionTitle>{t('about.course')}</SectionTitle>
        <Card>
          <Text>{t('about.course-text')}</Text>
        </Card>
        <SectionTitle>{t('about.checked')}</SectionTitle>
        {[target.language, source.language].map(({ code, reviews, spellChecked }) => (
          <Card key={code} style={layout.tight}>
            <Text bold>{source.languageNames[code]}</Text>
            <Text size="small">{t('about.reviews', { number: reviews })}</Text>
            {reviews > 0 && <Text size="small">{t('about.blind-solve')}</Text>}
            <Text size="small">{t(spellChecked ? 'about.spelled' : 'about.not-spelled')}</Text>
          </Card>
        ))}
        {leastChecked.length > 0 && (
          <Text size="small" quiet>
            {t('about.least-checked', { languages: leastChecked.join(' · ') })}
          </Text>
        )}
        <SectionTitle>{t('about.licences')}</SectionTitle>
        <Card>
          <Text>{t('about.licences-text')}</Text>
          {LICENCES.map(({ work, terms }) => (
            <Direction key={work} language={ENGLISH}>
              <Text size="small" bold language={ENGLISH}>
                {work}
              </Text>
              <Text size="caption" quiet language={ENGLISH}>
                {terms}
              </Text>
            </Direction>
          ))}
        </Card>
      </Body>
    </Page>
  );
}
