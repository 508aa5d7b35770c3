import { router } from 'expo-router';

/** Goes back, or to Home if a link opened this screen without a history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
