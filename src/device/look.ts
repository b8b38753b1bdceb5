import type {Settings} from '../domain/settings/settings';

export interface Look {
  language: Settings['language'];
  choice: Settings['theme'];
  background: string;
}
