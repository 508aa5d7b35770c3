import type { LightScenario } from '@/content/scenarioSchema';
import type { ContentBundle, Question } from '@/content/schema';

export function findArticleQuestions({ questions }: Pick<ContentBundle, 'questions'>, articleId: string): Question[] {
  return questions.filter((question) => question.wikiId === articleId);
}

export type SimulatorLink = { scenario: LightScenario; configId: string | undefined };

/** The scenarios that the article's questions or a configuration refer to, each with the configuration to start at. */
export function findSimulatorLinks(
  content: Pick<ContentBundle, 'questions' | 'scenarios'>,
  articleId: string,
): SimulatorLink[] {
  const questions = findArticleQuestions(content, articleId);
  return content.scenarios.flatMap((scenario) => {
    const config = scenario.configurations.find(({ wikiId }) => wikiId === articleId);
    const question = questions.find(({ scenarioId }) => scenarioId === scenario.id);
    return config || question ? [{ scenario, configId: config?.id ?? question?.lightConfigId }] : [];
  });
}

export function isChartworkArticle(articleId: string): boolean {
  return articleId.startsWith('chartwork-');
}
