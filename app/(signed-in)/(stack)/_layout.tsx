export { StackLayout as default, STACK_SETTINGS as unstable_settings } from '@/features/navigation';
