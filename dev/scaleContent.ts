import { range } from 'es-toolkit/math/range';
import type { ContentBundle } from '@/content/schema';

/** Words of ten or more letters get a suffix per copy, so the search vocabulary grows with the content. */
function varyText(text: string, copyIndex: number): string {
  return text.replace(/\p{L}{10,}/gu, (word) => word + 'x'.repeat(copyIndex));
}

/** Repeats questions, sheets and articles `copyCount` times. The first copy keeps its ids. */
export function scaleContent(bundle: ContentBundle, copyCount: number): ContentBundle {
  if (copyCount === 1) return bundle;

  const copies = range(copyCount).map((copyIndex) => {
    const copyQuestionId = (id: string): string =>
      id.replace(/\d+/, (number) => `${Number(number) + copyIndex * bundle.questions.length}`);
    const copyArticleId = (id: string): string => (copyIndex === 0 ? id : `${id}-${copyIndex}`);
    return {
      questions: bundle.questions.map((question) => ({
        ...question,
        id: copyQuestionId(question.id),
        wikiId: copyArticleId(question.wikiId),
        text: varyText(question.text, copyIndex),
      })),
      sheets: bundle.sheets.map(({ number, basicIds, specificIds }) => ({
        number: number + copyIndex * bundle.sheets.length,
        basicIds: basicIds.map(copyQuestionId),
        specificIds: specificIds.map(copyQuestionId),
      })),
      wikiArticles: bundle.wikiArticles.map((article) => ({
        ...article,
        id: copyArticleId(article.id),
        title: varyText(article.title, copyIndex),
      })),
    };
  });

  return {
    ...bundle,
    questions: copies.flatMap((copy) => copy.questions),
    sheets: copies.flatMap((copy) => copy.sheets),
    wikiArticles: copies.flatMap((copy) => copy.wikiArticles),
  };
}
