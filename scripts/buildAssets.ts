import {writeIconFont} from './assets/iconFont';
import {writePictures} from './assets/pictures';

void Promise.all([writePictures(), writeIconFont()]);
