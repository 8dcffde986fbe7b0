import './notifications';
import './precache';
import './push';
