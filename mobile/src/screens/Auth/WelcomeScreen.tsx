import { type Language, LANGUAGES, VEHICLE_TYPES } from '@sekka/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { showFailure } from '../../components/Toast';
import { TRAVEL_ICONS } from '../../components/travelIcons';
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '../../i18n/language';
import { useAuthText } from '../../i18n/text/auth';
import { useCommonText } from '../../i18n/text/common';
import type { SignInProps } from '../../navigation/routes';
import { colors } from '../../theme';

export function WelcomeScreen({ navigation }: SignInProps<'Welcome'>): ReactNode {
  const t = useAuthText();
  const common = useCommonText();
  const current = useLanguage();
  const choose = (language: Language): void => {
    chooseLanguage(language).then(() => navigation.navigate('Phone'), showFailure);
  };
  const languages = (
    <Section title={t('chooseLanguage')}>
      {LANGUAGES.map((language) => (
        <Button
          key={language}
          label={LANGUAGE_NAMES[language]}
          kind={language === current ? 'primary' : 'secondary'}
          onPress={() => choose(language)}
        />
      ))}
    </Section>
  );
  return (
    <Screen footer={languages}>
      <Stack grow justify="center" gap="lg" style={styles.hero}>
        <AppText variant="title" color="accent" role="heading" style={styles.name}>
          {common('appName')}
        </AppText>
        <AppText variant="title">{t('tagline')}</AppText>
        <AppText color="muted">{t('pitch')}</AppText>
        <Row>
          <Icon name="radio-button-on" color="accent" />
          {VEHICLE_TYPES.map((type) => (
            <Fragment key={type}>
              <View style={styles.road} />
              <Icon name={TRAVEL_ICONS[type]} size={26} />
            </Fragment>
          ))}
          <View style={styles.road} />
          <Icon name="location" color="accent" size={24} />
        </Row>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexBasis: 'auto', flexShrink: 0 },
  name: { fontSize: 56, lineHeight: 84 },
  road: { flexGrow: 1, height: 2, backgroundColor: colors.line },
});
