export { StackLayout as default } from '@/shell/stack-layout';

export const unstable_settings = { anchor: '(tabs)' };
