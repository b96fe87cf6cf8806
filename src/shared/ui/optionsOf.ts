/** The options of a row of chips or segments. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
  names: Record<Value, string>,
): {value: Value; label: string}[] =>
  values.map(value => ({value, label: names[value]}));
