import {writeAppIcons} from './assets/appIcons';
import {writeIconFont} from './assets/iconFont';
import {writeLicences} from './assets/licences';
import {writePictures} from './assets/pictures';
import {writeSounds} from './assets/sounds';

writeSounds();
writeLicences();
void Promise.all([writePictures(), writeIconFont(), writeAppIcons()]);
