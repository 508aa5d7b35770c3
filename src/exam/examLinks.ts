import type { Href } from 'expo-router';

export function getResultHref(attemptId: string): Href {
  return { pathname: '/exam/result/[attemptId]', params: { attemptId } };
}
