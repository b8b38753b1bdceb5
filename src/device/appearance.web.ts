import type {Look} from './look';

export const applyAppearance = ({language, choice, background}: Look): void => {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.body.style.backgroundColor = background;
};
