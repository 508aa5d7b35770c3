import { router } from 'expo-router';

import type { Question } from '@/content/schema';

/** Starts a practice session with exactly these questions, in this order. */
export function openPractice(questions: readonly Pick<Question, 'id'>[]): void {
  router.navigate({ pathname: '/practice', params: { ids: questions.map((question) => question.id).join(',') } });
}

export function openArticle(articleId: string): void {
  router.navigate({ pathname: '/wiki/[articleId]', params: { articleId } });
}

export function openSimulator(scenarioId: string, configId?: string): void {
  router.navigate({ pathname: '/lights/[scenarioId]', params: { scenarioId, configId } });
}
