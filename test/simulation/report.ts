import {groupBy, pick, uniqBy} from 'es-toolkit';

const TELLING = [
  'status',
  'ending',
  'payMethod',
  'paymentState',
  'state',
  'fee',
  'amount',
  'total',
  'providerId',
  'offer',
  'settled',
  'carriedBy',
];

export function summaryOf({database: {orders, payouts}, notes}) {
  const outcomes = orders.flatMap(({service, status, ending}) => [
    {heading: 'Services', what: service},
    {heading: 'Endings', what: `${status} (${ending})`},
  ]);
  const sections = Object.entries(
    groupBy([...outcomes, ...notes], note => note.heading),
  ).map(([heading, own]) => {
    const rows = Object.entries(groupBy(own, note => note.what))
      .sort()
      .map(([what, same]) => {
        const lines = same
          .flatMap(note => note.line ?? [])
          .sort((a, b) => a - b);
        return `${String(same.length).padStart(7)}  ${what}${lines.length > 0 ? ` (lines ${lines.join(', ')})` : ''}`;
      });
    return [heading, ...rows].join('\n');
  });
  return [
    ...sections,
    `${orders.length} orders, ${payouts.length} payouts`,
  ].join('\n');
}

function historyOf({commits}, subject) {
  return commits.flatMap(({at, writes}) =>
    writes
      .filter(
        ({id, fields}) =>
          subject &&
          id.startsWith(subject) &&
          TELLING.some(field => field in (fields ?? {})),
      )
      .map(
        ({name, id, fields}) =>
          `    ${new Date(at).toISOString()} ${name}/${id} ${JSON.stringify(pick(fields, TELLING))}`,
      ),
  );
}

/** The first breach of each invariant, with the history of what it is about. */
export const describeBreaches = (seed, evidence, breaches) =>
  uniqBy(breaches, ({invariant}) => invariant)
    .flatMap(({text, subject}) => [
      `Seed ${seed}: ${text}`,
      ...historyOf(evidence, subject),
    ])
    .join('\n');
