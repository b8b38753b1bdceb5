import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import licences from '../../../generated/licences.json';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {SupportingText, Heading} from '../../components/Typography';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';

export const LicencesScreen = (): ReactElement => {
  const {t} = useWords();
  return (
    <Screen stacked title={t('licences.title')}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.column}>
        <SupportingText variant="bodyLarge">{t('licences.recipes')}</SupportingText>
        <SupportingText variant="bodyLarge">{t('licences.intro')}</SupportingText>
        {licences.texts.map(({licence, text}) => (
          <Card key={licence}>
            <Heading>{licence}</Heading>
            <SupportingText>
              {licences.packages
                .filter((part) => part.licence === licence)
                .map(({name, copyright}) => `${name}: ${copyright}`)
                .join('\n')}
            </SupportingText>
            <SupportingText variant="bodySmall">{text}</SupportingText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
};
