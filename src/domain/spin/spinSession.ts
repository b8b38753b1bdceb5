import type {Picks} from './picks';

export interface SpinSession extends Picks {
  id: string;
  candidateIds: string[];
  /** Null if the user left before the wheel stopped. */
  resultId: string | null;
  createdAt: number;
}
