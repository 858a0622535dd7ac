import { apiMock, createList } from '../apiMock';

export function createPassage(overrides) {
  return {
    reference: 'Mk 6, 1-6',
    text: 'Tekst Ewangelii',
    heading: null,
    refrain: null,
    ...overrides,
  };
}

export function createSection(overrides) {
  return createPassage({ kind: 'gospel', alternatives: [], ...overrides });
}

export function createFormulary(overrides) {
  return {
    id: 'weekday',
    date: '2027-02-03',
    title: 'Z dnia',
    celebrationId: 'ordinary_4_wednesday',
    celebrationName: 'Środa IV tygodnia zwykłego',
    color: 'green',
    massType: 'day',
    sections: [createSection()],
    attribution: null,
    audioUrl: null,
    audioByteCount: 0,
    massIntro: 'Wprowadzenie',
    prayersInvitation: null,
    prayersOfFaithful: ['Za Kościół', 'Za świat'],
    prayersConclusion: null,
    ...overrides,
  };
}

export function createSaint(overrides) {
  return {
    id: 'blaise',
    name: 'Błażej',
    title: 'Biskup',
    celebrationName: 'Świętego Błażeja',
    rankLabel: 'Wspomnienie dowolne',
    color: 'red',
    feastDate: '02-03',
    message: 'Był biskupem Sebasty.',
    prayer: 'Chroń nas od chorób.',
    isOptional: true,
    ...overrides,
  };
}

export function createBundle({
  formularies = [createFormulary()],
  saints = [],
  reflections = [],
  lectioPrompts = null,
  ...dayOverrides
} = {}) {
  const day = {
    date: '2027-02-03',
    name: 'Środa IV tygodnia zwykłego',
    rank: 'weekday',
    rankLabel: 'Dzień powszedni',
    color: 'green',
    season: 'ordinary',
    sundayCycle: 'B',
    weekdayCycle: 'I',
    isHolyDayOfObligation: false,
    formularyIds: formularies.map((formulary) => formulary.id),
    primaryFormularyId: formularies[0].id,
    saintIds: saints.map((saint) => saint.id),
    memorials: saints.map(({ name, isOptional }) => ({ name, isOptional })),
    adoration: null,
    revision: '1',
    ...dayOverrides,
  };
  return { day, holyDay: null, formularies, saints, reflections, lectioPrompts };
}

/** Serves `bundles` at /days and /day-bundles. Later changes to the array are served too. */
export function mockBundles(bundles) {
  apiMock
    .onGet('/days')
    .reply(({ params }) => [
      200,
      createList(
        bundles
          .map(({ day }) => day)
          .filter(({ date }) => date >= params.from && date <= params.to),
      ),
    ]);
  apiMock
    .onGet('/day-bundles')
    .reply(({ params }) => [
      200,
      createList(bundles.filter(({ day }) => params.date.includes(day.date))),
    ]);
}
