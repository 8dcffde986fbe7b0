import './images';
import './notifications';
import './precache';
import './push';
