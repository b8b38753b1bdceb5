import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import licences from '../../../generated/licences.json';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Aside, Heading} from '../../components/Typography';
import {layout} from '../../styles/layout';

export const LicencesScreen = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Screen stacked title={t('licences.title')}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.column}>
        <Aside variant="bodyLarge">{t('licences.recipes')}</Aside>
        <Aside variant="bodyLarge">{t('licences.intro')}</Aside>
        {licences.texts.map(({licence, text}) => (
          <Card key={licence}>
            <Heading>{licence}</Heading>
            <Aside>
              {licences.packages
                .filter((part) => part.licence === licence)
                .map(({name, copyright}) => `${name}: ${copyright}`)
                .join('\n')}
            </Aside>
            <Aside variant="bodySmall">{text}</Aside>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
};
