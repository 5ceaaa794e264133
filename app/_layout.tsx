export { RenderErrorScreen as ErrorBoundary } from '@/features/failure/RenderErrorScreen';
export { RootLayout as default } from '@/root/RootLayout';

// A deep link opens above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
