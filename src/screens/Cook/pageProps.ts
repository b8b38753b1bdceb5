import type {Cook} from '../../domain/cooking/cook';
import type {Recipe} from '../../domain/recipes/types';
import type {SpeechFault} from './useStepSpeech';

/** What a step's page is given, in either view. */
export interface PageProps {
  recipe: Recipe;
  cook: Cook;
  order: number;
  isCurrent: boolean;
  fault: SpeechFault | null;
}
