import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '../../components/Icon';
import {SupportingText} from '../../components/Typography';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {selectNote} from '../../redux/features/history/notes';
import {useAppSelector} from '../../redux/hooks';
import type {IconName} from '../../styles/iconNames';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {NoteExcerpt} from './OwnNote';

const Line = ({icon, text}: {icon: IconName; text: string}): ReactElement => (
  <View style={layout.row}>
    <Icon name={icon} color={usePalette().onSurfaceVariant} size={20} />
    <SupportingText variant="bodyLarge">{text}</SupportingText>
  </View>
);

/** Heads the first step. */
export const BeforeStarting = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  const note = useAppSelector((state) => selectNote(state, recipe.id)?.text);
  const list = recipe.needs?.map((item) => t(`equipment.${item}`)).join(', ');

  return (
    <>
      {note ? <NoteExcerpt note={note} /> : null}
      {recipe.ahead ? (
        <Line icon="clock-outline" text={t('cook.ahead', {food: recipe.ahead})} />
      ) : null}
      {list ? <Line icon="pot-mix-outline" text={t('cook.equipment', {list})} /> : null}
    </>
  );
};
