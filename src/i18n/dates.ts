import 'dayjs/locale/es';
import 'dayjs/locale/fr';

import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

/** Such as "Jan 6, 2027" or "6 janv. 2027". */
export const localDate = (time: number, language: string): string =>
  dayjs(time).locale(language).format('ll');
