import type { ContentBundle } from './schema';

type Id = string | number;

function findDuplicateIds(recordName: string, ids: Id[]): string[] {
  const seenIds = new Set<Id>();
  const errors: string[] = [];
  for (const id of ids) {
    if (seenIds.has(id)) errors.push(`${recordName} ${id} occurs more than once`);
    seenIds.add(id);
  }
  return errors;
}

function findUnknownIds(location: string, ids: (string | undefined)[], knownIds: Set<string>): string[] {
  return ids.filter((id) => id !== undefined && !knownIds.has(id)).map((id) => `${location} ${id} does not exist`);
}

function collectIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** One message for each duplicate id and each reference to a missing record. */
export function findIntegrityErrors(bundle: ContentBundle): string[] {
  const { questions, topics, sheets, wikiArticles, scenarios } = bundle;
  const configurations = scenarios.flatMap((scenario) => scenario.configurations);
  const topicIds = new Set(collectIds(topics));
  const wikiIds = new Set(collectIds(wikiArticles));
  const scenarioIds = new Set(collectIds(scenarios));
  const imageRefs = new Set(Object.keys(bundle.images));
  const basicIds = new Set(collectIds(questions.filter((question) => question.kind === 'basic')));
  const specificIds = new Set(collectIds(questions.filter((question) => question.kind === 'specific')));

  function getConfigurationIds(scenarioId: string | undefined): Set<string> {
    return new Set(collectIds(scenarios.find((scenario) => scenario.id === scenarioId)?.configurations ?? []));
  }

  return [
    ...findDuplicateIds('Question', collectIds(questions)),
    ...findDuplicateIds('Topic', collectIds(topics)),
    ...findDuplicateIds('Article', collectIds(wikiArticles)),
    ...findDuplicateIds('Scenario', collectIds(scenarios)),
    ...findDuplicateIds('Light configuration', collectIds(configurations)),
    ...findDuplicateIds(
      'Sheet',
      sheets.map((sheet) => sheet.number),
    ),
    ...questions.flatMap(({ id, topicId, wikiId, imageRef, scenarioId, lightConfigId }) => [
      ...findUnknownIds(`Question ${id}: topicId`, [topicId], topicIds),
      ...findUnknownIds(`Question ${id}: wikiId`, [wikiId], wikiIds),
      ...findUnknownIds(`Question ${id}: imageRef`, [imageRef], imageRefs),
      ...findUnknownIds(`Question ${id}: scenarioId`, [scenarioId], scenarioIds),
      ...findUnknownIds(`Question ${id}: lightConfigId`, [lightConfigId], getConfigurationIds(scenarioId)),
    ]),
    ...sheets.flatMap((sheet) => [
      ...findDuplicateIds(`Sheet ${sheet.number}: question`, [...sheet.basicIds, ...sheet.specificIds]),
      ...findUnknownIds(`Sheet ${sheet.number}: basic question`, sheet.basicIds, basicIds),
      ...findUnknownIds(`Sheet ${sheet.number}: specific question`, sheet.specificIds, specificIds),
    ]),
    ...wikiArticles.flatMap((article) => [
      ...findUnknownIds(`Article ${article.id}: topicId`, [article.topicId], topicIds),
      ...findUnknownIds(`Article ${article.id}: imageRef`, article.imageRefs, imageRefs),
    ]),
    ...configurations.flatMap(({ id, wikiId }) =>
      findUnknownIds(`Light configuration ${id}: wikiId`, [wikiId], wikiIds),
    ),
  ];
}
