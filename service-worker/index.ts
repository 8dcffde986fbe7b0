import './notifications';
import './precache';
