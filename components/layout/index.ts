export { Background } from './Background';
export { goBack } from './go-back';
export { Header, type HeaderProps } from './Header';
export { Panes } from './Panes';
export { readableColumnStyle, Screen, type ScreenProps } from './Screen';
